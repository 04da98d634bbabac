import type { ReactElement } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import type { MapShape, MapViewProps } from '@/application/map/map-view';
import { convertToLatLng, convertToLatLngs } from './native-geometry';

const shapeKeys = new WeakMap<MapShape, string>();

/**
 * After returning to a screen, Android restores a shape from its first options. Keying it by its
 * geometry and style replaces a changed shape instead of updating it.
 */
function getShapeKey(shape: MapShape): string {
  const key = shapeKeys.get(shape) ?? JSON.stringify(shape);
  shapeKeys.set(shape, key);
  return key;
}

function NativeShape({ shape, zIndex }: { shape: MapShape; zIndex: number }): ReactElement {
  const strokeProps = { strokeColor: shape.strokeColor, strokeWidth: shape.strokeWidth, zIndex };
  switch (shape.kind) {
    case 'polygon':
      return (
        <Polygon
          {...strokeProps}
          coordinates={convertToLatLngs(shape.rings[0])}
          holes={shape.rings.slice(1).map(convertToLatLngs)}
          fillColor={shape.fillColor}
        />
      );
    case 'line':
      return (
        <Polyline
          {...strokeProps}
          coordinates={convertToLatLngs(shape.positions)}
          lineDashPattern={shape.dashPattern}
          lineCap="butt"
        />
      );
    case 'circle':
      return (
        <Circle
          {...strokeProps}
          center={convertToLatLng(shape.center)}
          radius={shape.radiusM}
          fillColor={shape.fillColor}
        />
      );
  }
}

interface NativeShapeGroupsProps extends Pick<MapViewProps, 'shapeGroups'> {
  groupIndex?: number;
}

/** iOS stacks shapes by insertion time, so a change in one group remounts the groups above it. */
export function NativeShapeGroups({
  shapeGroups,
  groupIndex = 0,
}: NativeShapeGroupsProps): ReactElement | null {
  if (groupIndex === shapeGroups.length) {
    return null;
  }
  const shapes = shapeGroups[groupIndex];
  return (
    <>
      {shapes.map((shape) => (
        <NativeShape key={getShapeKey(shape)} shape={shape} zIndex={groupIndex + 1} />
      ))}
      <NativeShapeGroups
        key={shapes.map(getShapeKey).join()}
        shapeGroups={shapeGroups}
        groupIndex={groupIndex + 1}
      />
    </>
  );
}
