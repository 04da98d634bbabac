import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { computePointsBoundingBox, getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import type { Drawing } from '@/domain/project/entities';
import type { MapMarker } from './map-features';

/** A name label for each saved drawing, which opens it. */
export function useDrawingMarkers(drawings: readonly Drawing[]): MapMarker[] {
  const { t } = useTranslation();
  return drawings.map(({ id, name, points, closed }) => {
    const title = name || t('shape.untitledDrawing');
    return {
      id,
      kind: 'label',
      point: closed
        ? getBoundingBoxCenter(computePointsBoundingBox(points))
        : points[Math.floor(points.length / 2)],
      text: title,
      accessibilityLabel: title,
      onPress: () => router.push({ pathname: '/drawing', params: { itemId: id } }),
    };
  });
}
