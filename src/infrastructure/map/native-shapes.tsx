import { memo, type ReactElement } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import type { MapShape, MapViewProps } from '@/application/map/map-view';
import { convertToLatLng, convertToLatLngs } from './native-geometry';
import { getShapeKey } from './shape-key';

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

/** Shapes with one key are equal, so a mounted shape never renders again. */
const KeyedShape = memo(NativeShape, () => true);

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
        <KeyedShape key={getShapeKey(shape)} shape={shape} zIndex={groupIndex + 1} />
      ))}
      <NativeShapeGroups
        key={shapes.map(getShapeKey).join()}
        shapeGroups={shapeGroups}
        groupIndex={groupIndex + 1}
      />
    </>
  );
}
