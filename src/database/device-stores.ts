import { GUEST_SESSION, sessionSchema } from '@/application/account/session';
import { DEFAULT_DEVICE_SETTINGS, deviceSettingsSchema } from '@/application/core/device-settings';
import {
  DEFAULT_GUIDANCE_SETTINGS,
  guidanceSettingsSchema,
} from '@/application/field/guidance-settings';
import { layerSettingsSchema } from '@/application/layer/layer-services';
import { drawingEditSchema } from '@/domain/drawing/drawing-edit';
import { createEmptyDraft, measureDraftSchema } from '@/domain/drawing/measure-draft';
import { DEFAULT_BASE_MAP } from '@/domain/map/base-maps';
import { EMPTY_WALK, walkSchema } from '@/domain/navigation/walk';
import { preferencesSchema } from '@/domain/preferences';

export const SESSION_STORE = {
  key: 'device/session',
  schema: sessionSchema,
  defaultState: GUEST_SESSION,
};

/** Its default state depends on the device's locale. */
export const PREFERENCES_STORE = { key: 'device/preferences', schema: preferencesSchema };

export const DEVICE_SETTINGS_STORE = {
  key: 'device/settings',
  schema: deviceSettingsSchema,
  defaultState: DEFAULT_DEVICE_SETTINGS,
};

export const GUIDANCE_SETTINGS_STORE = {
  key: 'device/guidance-settings',
  schema: guidanceSettingsSchema,
  defaultState: DEFAULT_GUIDANCE_SETTINGS,
};

export const LAYER_SETTINGS_STORE = {
  key: 'device/map-layers',
  schema: layerSettingsSchema,
  defaultState: { baseMap: DEFAULT_BASE_MAP, overlays: [] },
};

export const WALK_STORE = { key: 'device/walks', schema: walkSchema, defaultState: EMPTY_WALK };

export const MEASURE_DRAFT_STORE = {
  key: 'device/measure-drafts',
  schema: measureDraftSchema,
  defaultState: createEmptyDraft(),
};

export const DRAWING_EDIT_STORE = { key: 'device/drawing-edits', schema: drawingEditSchema };
