import { useTranslation } from 'react-i18next';
import type { SavedShapes } from '@/application/map/load-saved-shapes';
import { createHighlightLines, createNeighbourFeatures } from './highlight-features';
import type { MapMarker } from './map-features';
import {
  createSavedFeatures,
  createShapeFeatures,
  mergeFeatures,
  type ShapeFeatures,
} from './shape-features';
import { useBoundaryMarkers } from './use-boundary-markers';
import type { MapTab } from './use-map-tab';
import { useSavedMarkers } from './use-saved-markers';

/** The outlines, lines and markers of the Map tab. */
export function useMapTabFeatures(
  { selection, project, adder, pin, viewport, requestParcel, handleTap }: MapTab,
  savedShapes: SavedShapes,
): ShapeFeatures & { markers: MapMarker[] } {
  const { t } = useTranslation();
  const { lookup, shape, highlight, setHighlight } = selection;

  const request = adder.pendingRequest ?? lookup.pendingRequest ?? lookup.failure?.request;
  // On an open parcel, the pin would displace the lengths of its sides.
  const droppedPinPoint = shape ? undefined : pin?.point;
  const pinPoint = request?.kind === 'point' ? request.point : droppedPinPoint;
  const pinMarker: MapMarker | undefined = pinPoint && {
    id: 'pin',
    kind: 'pin',
    point: pinPoint,
    accessibilityLabel: t('map.pin'),
    onPress: () => {
      if (pinPoint !== pin?.point) {
        handleTap(pinPoint);
      } else if (pin.request) {
        requestParcel(pin.request);
      }
    },
  };
  // The numbers of the neighbours would be mistaken for corner numbers.
  const boundaryMarkers = useBoundaryMarkers({
    boundary: highlight?.kind === 'neighbours' ? undefined : shape?.boundary,
    viewport,
    highlight,
    onHighlight: setHighlight,
  });
  const savedMarkers = useSavedMarkers({
    savedShapes,
    focusedProjectId: project?.projectId,
    onParcelPress: (itemId) => requestParcel({ kind: 'item', itemId }),
  });
  const neighbourFeatures = shape && createNeighbourFeatures(shape.parcel, highlight);
  // While parcels are being added, one of another project would look added already.
  const drawnParcels = project?.isAddingParcels
    ? savedShapes.parcels.filter(({ projectId }) => projectId === project.projectId)
    : savedShapes.parcels;

  return {
    ...mergeFeatures([
      createSavedFeatures({ ...savedShapes, parcels: drawnParcels }),
      shape ? createShapeFeatures(shape) : {},
      shape ? { lines: createHighlightLines(shape.boundary, highlight) } : {},
      neighbourFeatures ?? {},
    ]),
    markers: [
      ...(pinMarker ? [pinMarker] : []),
      ...(neighbourFeatures?.markers ?? []),
      ...boundaryMarkers,
      // A label would intercept the tap on the parcel below it.
      ...(project?.isAddingParcels ? [] : savedMarkers),
    ],
  };
}
