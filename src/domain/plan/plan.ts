/** The drawing of a plan, as SVG elements whose properties are SVG attributes in camel case. */
export interface Plan extends PlanSize {
  elements: PlanElement[];
}

/** Plan units: points on paper or on a screen. The origin is top left and `y` grows downwards. */
export interface PlanSize {
  width: number;
  height: number;
}

interface Paint {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export interface PathAttributes extends Paint {
  d: string;
}

export interface TextAttributes extends Paint {
  x: number;
  y: number;
  fontSize: number;
  fontWeight: '400' | '600';
  textAnchor: 'start' | 'middle';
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
  | { type: 'image'; attributes: ImageAttributes };

/** Inherited by every element. */
export const PLAN_GROUP_ATTRIBUTES = {
  fillRule: 'evenodd',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export interface PlanStyle {
  fontSize: number;
  backgroundColor: string;
  textColor: string;
  parcelColor: string;
  drawingColor: string;
  highlightColor: string;
}

/** Documents are dark on white in both themes of the app. */
export const DOCUMENT_PLAN_STYLE: PlanStyle = {
  fontSize: 10,
  backgroundColor: '#FFFFFF',
  textColor: '#171A2B',
  parcelColor: '#D92D20',
  drawingColor: '#1257DE',
  highlightColor: '#076E39',
};
