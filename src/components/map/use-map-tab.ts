import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { useCurrentPosition, type CurrentPosition } from '@/application/field/use-current-position';
import { useMapLink, type MapLink, type MapPin } from '@/application/map/map-link';
import { useMapCamera, type MapCameraControl } from '@/application/map/use-map-camera';
import type { ParcelRequest } from '@/application/parcel/open-parcel';
import type { ParcelAdder } from '@/application/parcel/use-add-parcels';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { areOutlinesVisible, getZoomAfterTap } from '@/domain/map/outline-zoom';
import { formatAccuracy } from '@/domain/positioning/format-uncertainty';
import { showToast } from '@/ui/toast';
import { useParcelSelection, type ParcelSelection } from './use-parcel-selection';
import { useProjectFocus, type FocusedProject } from './use-project-focus';

const LOCATE_ZOOM = 18;

export interface MapTab
  extends Omit<MapCameraControl, 'moveCamera'>, Pick<CurrentPosition, 'position' | 'isLocating'> {
  selection: ParcelSelection;
  project: FocusedProject | null;
  adder: ParcelAdder;
  pin: MapPin | null;
  /** Opens the parcel or, while parcels are being added, saves it in `project`. */
  requestParcel(request: ParcelRequest): void;
  /** Requests the parcel at `point` if outlines are visible, and otherwise zooms in. */
  handleTap(point: LatLon): void;
  showPosition(): void;
  openParcelAtPosition(): void;
  removePin(): void;
  closeProject(): void;
}

/** The state and the actions of the Map tab. */
export function useMapTab(): MapTab {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { moveCamera, ...cameraControl } = useMapCamera();
  const { position, isLocating, locate } = useCurrentPosition();
  const { project, adder, focusProject, clearFocus } = useProjectFocus(moveCamera);
  const selection = useParcelSelection(moveCamera, project?.projectId);
  const [pin, setPin] = useState<MapPin | null>(null);
  const zoom = cameraControl.viewport?.zoom ?? 0;

  function requestParcel(request: ParcelRequest): void {
    if (project?.isAddingParcels) {
      adder.addParcel(project.projectId, request);
    } else {
      selection.lookup.requestParcel(request);
    }
  }

  function handleTap(point: LatLon): void {
    if (areOutlinesVisible(zoom)) {
      requestParcel({ kind: 'point', point });
    } else {
      moveCamera({ center: point, zoom: getZoomAfterTap(zoom) });
    }
  }

  function moveToPosition({ lat, lon }: LatLon): void {
    moveCamera({ center: { lat, lon }, zoom: Math.max(zoom, LOCATE_ZOOM) });
  }

  function openParcelAtPosition(): void {
    locate(({ lat, lon, accuracyM, signal }) => {
      moveToPosition({ lat, lon });
      // An imprecise position would spend a view on a neighbour's parcel.
      if (signal === 'good') {
        requestParcel({ kind: 'point', point: { lat, lon } });
      } else {
        showToast(
          'info',
          t('map.positionUncertain', { accuracy: formatAccuracy(accuracyM, formatters) }),
        );
      }
    });
  }

  function followLink(link: MapLink): void {
    if (link.kind === 'project') {
      selection.clearSelection();
      setPin(null);
      focusProject(link.focus);
    } else if (link.kind === 'point') {
      selection.clearSelection();
      setPin(link.pin);
      moveCamera({ center: link.center, zoom: link.zoom });
    } else if (link.isSearchResult && (project?.isAddingParcels || link.request.kind !== 'item')) {
      requestParcel(link.request);
    } else {
      clearFocus();
      selection.lookup.requestParcel(link.request);
    }
  }
  useMapLink(followLink);

  return {
    ...cameraControl,
    position,
    isLocating,
    selection,
    project,
    adder,
    pin,
    requestParcel,
    handleTap,
    showPosition: () => locate(moveToPosition),
    openParcelAtPosition,
    removePin: () => setPin(null),
    closeProject: clearFocus,
  };
}
