import { markup, type Markup } from '../format/markup';
import { PLAN_GROUP_ATTRIBUTES, type Plan, type PlanElement } from './plan';

function renderAttributes(attributes: object): Markup[] {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
}

function renderElement(element: PlanElement): Markup {
  const attributes = renderAttributes(element.attributes);
  switch (element.type) {
    case 'path':
      return markup`<path${attributes}/>`;
    case 'text':
      return markup`<text${attributes}>${element.text}</text>`;
    case 'image':
      return markup`<image${attributes} preserveAspectRatio="none"/>`;
    case 'inset': {
      const { width, height, elements } = element.plan;
      return markup`<svg${attributes} width="${width}" height="${height}">${elements.map(renderElement)}</svg>`;
    }
  }
}

/** Valid on its own and inside HTML. `description` is read by screen readers. */
export function renderPlanSvg({ width, height, elements }: Plan, description: string): Markup {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    role="img" aria-label="${description}" font-family="Archivo, Helvetica, Arial, sans-serif"
    ><g${renderAttributes(PLAN_GROUP_ATTRIBUTES)}>${elements.map(renderElement)}</g></svg>`;
}
