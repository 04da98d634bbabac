import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Corner, Side } from '@/domain/geometry/boundary';
import { getCornerLabel } from '@/domain/map/boundary-labels';
import {
  createScreenProjection,
  getMetresPerPixel,
  type ScreenPoint,
  type Viewport,
} from '@/domain/map/viewport';
import type { MeasuredPoint } from '@/domain/positioning/sensor-samples';
import { useTheme } from '@/ui/theme';
import { PLAN_EDGE_COLOR } from '@/ui/tokens';
import { SvgLabel } from './svg-label';

export const CORNER_MARK_RADIUS = 13;

interface MarkProps {
  viewport: Viewport;
}

function formatPoint({ x, y }: ScreenPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function SidesMark({
  viewport,
  sides,
  highlightColor,
}: MarkProps & { sides: readonly Side[]; highlightColor?: string }): ReactElement {
  const projectPoint = createScreenProjection(viewport);
  const commands = sides.map(
    ({ from, to }) => `M${formatPoint(projectPoint(from))}L${formatPoint(projectPoint(to))}`,
  );
  return (
    <Path
      d={commands.join('')}
      fill="none"
      stroke={highlightColor ?? PLAN_EDGE_COLOR}
      strokeWidth={highlightColor ? 6 : 2.5}
      strokeLinecap="round"
    />
  );
}

export function CornerMark({
  viewport,
  corner,
  isSelected,
}: MarkProps & { corner: Corner; isSelected?: boolean }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = createScreenProjection(viewport)(corner);
  const label = getCornerLabel(corner);
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={CORNER_MARK_RADIUS}
        fill={isSelected ? colors.info : colors.surface}
        stroke={isSelected ? colors.info : colors.controlBorder}
      />
      <SvgLabel
        x={x}
        y={y}
        size={label.length < 3 ? 13 : 10}
        color={isSelected ? 'onInfo' : 'text'}
        text={label}
      />
    </G>
  );
}

/** The position dot in its accuracy circle. */
export function PositionMark({
  viewport,
  position,
}: MarkProps & { position: MeasuredPoint }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = createScreenProjection(viewport)(position);
  const accuracyRadius = position.accuracyM / getMetresPerPixel(viewport);
  return (
    <G>
      <Circle cx={x} cy={y} r={accuracyRadius} fill={colors.info} fillOpacity={0.14} />
      <Circle cx={x} cy={y} r={8} fill={colors.info} stroke={colors.surface} strokeWidth={3} />
    </G>
  );
}
