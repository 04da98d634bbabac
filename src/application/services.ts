import type { AccountAdapters, AccountServices } from './account/account-services';
import type { CoreAdapters, CoreServices } from './core/core-services';
import type { ExportAdapters } from './export/export-services';
import type { FieldAdapters, FieldServices } from './field/field-services';
import type { LayerServices } from './layer/layer-services';
import type { MapAdapters, MapServices } from './map/map-services';
import type { OfflineServices } from './offline/offline-services';
import type { ProjectAdapters, ProjectServices } from './project/project-services';

/** Every port. An entry point constructs these. */
export type Adapters = CoreAdapters &
  AccountAdapters &
  ProjectAdapters &
  MapAdapters &
  FieldAdapters &
  ExportAdapters;

/** The adapters, and the stores and queues that `createServices` builds on them. */
export type Services = Adapters &
  CoreServices &
  AccountServices &
  ProjectServices &
  OfflineServices &
  LayerServices &
  MapServices &
  FieldServices;
