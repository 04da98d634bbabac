import { LIGHT_COLORS, PLAN_EDGE_COLOR } from '../tokens';

/** The drawing of a plan, as SVG elements whose properties are SVG attributes in camel case. */
export interface Plan extends PlanSize {
  elements: PlanElement[];
}

/** Plan units: points on paper or on a screen. The origin is top left and `y` grows downwards. */
export interface PlanSize {
  width: number;
  height: number;
}

export interface Paint {
  fill: string;
  fillRule?: 'nonzero';
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export interface PathAttributes extends Paint {
  d: string;
  transform?: string;
}

export interface TextAttributes extends Paint {
  x: number;
  y: number;
  fontSize: number;
  fontWeight: '400' | '600';
  textAnchor: 'start' | 'middle' | 'end';
  transform?: string;
}

export interface ImageAttributes extends PlanSize {
  x: number;
  y: number;
  href: string;
}

export type PlanElement =
  | { type: 'path'; attributes: PathAttributes }
  | { type: 'text'; attributes: TextAttributes; text: string }
  | { type: 'image'; attributes: ImageAttributes }
  /** Another plan, clipped to its size, with its top left corner at `x` and `y`. */
  | { type: 'inset'; attributes: { x: number; y: number }; plan: Plan };

export function drawPath(attributes: PathAttributes): PlanElement {
  return { type: 'path', attributes };
}

/** Inherited by every element. */
export const PLAN_GROUP_ATTRIBUTES = {
  fillRule: 'evenodd',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Lets the buildings and the label of a lot show, and keeps the lot colours distinct. */
export const LOT_FILL_OPACITY = 0.6;

export interface PlanStyle {
  fontSize: number;
  backgroundColor: string;
  textColor: string;
  secondaryTextColor: string;
  parcelColor: string;
  drawingColor: string;
  highlightColor: string;
  warningColor: string;
}

/** Documents are dark on white in both themes of the app. */
export const DOCUMENT_PLAN_STYLE: PlanStyle = {
  fontSize: 10,
  backgroundColor: LIGHT_COLORS.surface,
  textColor: LIGHT_COLORS.text,
  secondaryTextColor: LIGHT_COLORS.textSecondary,
  parcelColor: PLAN_EDGE_COLOR,
  drawingColor: LIGHT_COLORS.info,
  highlightColor: LIGHT_COLORS.success,
  warningColor: LIGHT_COLORS.warning,
};
