import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Ring } from '@/domain/geometry/geometry-types';
import { RADII } from '@/ui/tokens';
import { MapCanvas } from '../map/map-canvas';

function convertToPolygon([west, south, east, north]: BoundingBox): Ring[] {
  return [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ];
}

export function PackAreaMap({ regions }: { regions: BoundingBox[] }): ReactElement {
  return (
    <MapCanvas
      camera={{ boundingBox: mergeBoundingBoxes(regions) }}
      outlines={[
        {
          id: 'pack-area',
          role: 'saved',
          geometry: { type: 'MultiPolygon', coordinates: regions.map(convertToPolygon) },
        },
      ]}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 260, borderRadius: RADII.card } });
