import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SavedShapes } from '@/application/map/load-saved-shapes';
import type { LatLon, MultiPolygon } from '@/domain/geometry/geometry-types';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import type { Drawing, ItemLabel, ProjectParcel } from '@/domain/project/entities';
import { getParcelTitle } from '@/domain/shape/shape';
import type { MapMarker } from './map-features';
import { getDrawingGeometry } from './shape-features';

interface SavedMarkerOptions {
  savedShapes: SavedShapes;
  /** Its parcels are labelled even without a name or lot, so that they show at every zoom. */
  focusedProjectId: string | undefined;
  onParcelPress: (itemId: string) => void;
}

/** By the item's coordinates, which keep their identity while the map is panned. */
const interiorPoints = new WeakMap<object, LatLon>();

function getInteriorPoint(coordinates: object, getGeometry: () => MultiPolygon): LatLon {
  const point = interiorPoints.get(coordinates) ?? findInteriorPoint(getGeometry());
  interiorPoints.set(coordinates, point);
  return point;
}

/** The map shows a named item's lot by its colour, which leaves space for the other labels. */
function describeItem(
  { name = '', lot }: ItemLabel,
  defaultText: string,
): Pick<MapMarker, 'text' | 'accessibilityLabel'> {
  if (name === '') {
    return { text: defaultText, accessibilityLabel: defaultText };
  }
  return { text: name, accessibilityLabel: lot ? `${name} · ${lot.name}` : name };
}

function openDrawing(itemId: string, corner?: number): void {
  router.push({ pathname: '/drawing', params: { itemId, corner } });
}

/** One marker for a point, or for each point of a point list. */
function createPointMarkers(drawing: Drawing): MapMarker[] {
  const isSinglePoint = drawing.kind === 'point';
  return drawing.points.map((point, index) => ({
    ...describeItem(isSinglePoint ? drawing : point, String(index + 1)),
    id: `${drawing.id}/${index}`,
    kind: 'point',
    pointType: drawing.pointType,
    point,
    onPress: () => openDrawing(drawing.id, isSinglePoint ? undefined : index + 1),
  }));
}

function createDrawingLabel(drawing: Drawing, defaultName: string): MapMarker {
  const { id, points, closed } = drawing;
  return {
    ...describeItem(drawing, defaultName),
    id,
    kind: 'label',
    point: closed
      ? getInteriorPoint(points, () => getDrawingGeometry(drawing))
      : points[Math.floor(points.length / 2)],
    onPress: () => openDrawing(id),
  };
}

/** The points and the names and lots of saved items, in order of priority. Each opens its item. */
export function useSavedMarkers({
  savedShapes: { parcels, drawings },
  focusedProjectId,
  onParcelPress,
}: SavedMarkerOptions): MapMarker[] {
  const { t } = useTranslation();

  function createParcelLabels(item: ProjectParcel): MapMarker[] {
    const { id, projectId, name, lot, snapshot } = item;
    if (!name && !lot && projectId !== focusedProjectId) {
      return [];
    }
    return [
      {
        ...describeItem(item, lot?.name ?? getParcelTitle(snapshot)),
        id,
        kind: 'label',
        point: getInteriorPoint(snapshot.geometry, () => snapshot.geometry),
        onPress: () => onParcelPress(id),
      },
    ];
  }

  const pointMarkers = drawings.filter(({ connected }) => !connected).flatMap(createPointMarkers);
  return [
    ...pointMarkers,
    // Where culling drops a point because its name has no space, the point shows without it.
    ...pointMarkers.map((marker) => ({ ...marker, text: undefined })),
    ...drawings
      .filter(({ connected }) => connected)
      .map((drawing) => createDrawingLabel(drawing, t('shape.untitledDrawing'))),
    ...[...parcels]
      .sort((first, second) => second.snapshot.areaM2 - first.snapshot.areaM2)
      .flatMap(createParcelLabels),
  ];
}
