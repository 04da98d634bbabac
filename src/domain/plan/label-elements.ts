import type { Label } from './label-geometry';
import { roundUnits } from './path-data';
import type { PlanElement, TextAttributes } from './plan';

export interface LabelStyle extends Pick<TextAttributes, 'fill' | 'fontWeight'> {
  haloColor?: string;
}

/** From the centre of a line of digits down to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

/** react-native-svg has no `paint-order`, so the halo is an element of its own. */
export function drawLabel(
  label: Label,
  { fill, fontWeight, haloColor }: LabelStyle,
): PlanElement[] {
  const { text, fontSize, rotationDeg } = label;
  const [x, y] = label.center.map(roundUnits);
  const attributes = {
    x,
    y: roundUnits(y + BASELINE_OFFSET * fontSize),
    fontSize,
    fontWeight,
    textAnchor: 'middle',
    transform: rotationDeg ? `rotate(${roundUnits(rotationDeg)} ${x} ${y})` : undefined,
    fill,
  } as const;
  const element: PlanElement = { type: 'text', text, attributes };
  if (haloColor === undefined) {
    return [element];
  }
  const halo = { fill: 'none', stroke: haloColor, strokeWidth: fontSize / 4 };
  return [{ type: 'text', text, attributes: { ...attributes, ...halo } }, element];
}
