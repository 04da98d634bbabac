import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { MapShape } from '@/application/map/map-view';
import type { Position } from '@/domain/geometry/geometry-types';
import { createScreenProjection, getMetresPerPixel, type Viewport } from '@/domain/map/viewport';

interface SvgShapeProps {
  shape: MapShape;
  viewport: Viewport;
}

export function SvgShape({ shape, viewport }: SvgShapeProps): ReactElement {
  const projectToScreen = createScreenProjection(viewport);
  const strokeProps = {
    stroke: shape.strokeColor,
    strokeWidth: shape.strokeWidth,
    strokeLinejoin: 'round',
  } as const;

  function createPathData(positions: readonly Position[]): string {
    const points = positions.map(([lon, lat]) => projectToScreen({ lat, lon }));
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  }

  switch (shape.kind) {
    case 'polygon':
      return (
        <Path
          {...strokeProps}
          d={shape.rings.map((ring) => `${createPathData(ring)}Z`).join('')}
          fill={shape.fillColor}
          fillRule="evenodd"
        />
      );
    case 'line':
      return (
        <Path
          {...strokeProps}
          d={createPathData(shape.positions)}
          fill="none"
          strokeDasharray={shape.dashPattern}
        />
      );
    case 'circle': {
      const { x, y } = projectToScreen(shape.center);
      const radiusPx = shape.radiusM / getMetresPerPixel(viewport);
      return <Circle {...strokeProps} cx={x} cy={y} r={radiusPx} fill={shape.fillColor} />;
    }
  }
}
