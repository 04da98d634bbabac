import { radiansToDegrees } from '@turf/helpers';
import type { BoundingBox, Position, Ring } from '@/domain/geometry/geometry-types';
import { computePlanarDistance } from '@/domain/geometry/planar';
import type { LandCoverArea } from '../../demo/demo-sites';
import type { LandCoverKind } from '../../demo/site-layout';
import { FIELD_COLORS, type Color, type GroundWindow } from './ground';

/** In ground coordinates. */
export interface GroundArea extends LandCoverArea {
  index: number;
  box: BoundingBox;
}

interface Stripes {
  /** Alternating widths of stripe and gap. */
  patternM: number[];
  color: string;
  opacity: number;
}

// prettier-ignore
const AREA_COLORS: Record<LandCoverKind, Color[]> = {
  ...FIELD_COLORS,
  garden: [[96, 126, 72], [110, 132, 80], [88, 116, 70]],
  yard: [[164, 158, 142]],
  lane: [[136, 136, 132]],
  water: [[48, 76, 82]],
  building: [[164, 112, 90], [136, 138, 144], [178, 172, 160], [146, 106, 90], [118, 122, 130]],
};
const STRIPES: Partial<Record<LandCoverKind, Stripes[]>> = {
  crop: [
    { patternM: [3, 3], color: '#fff', opacity: 0.04 },
    { patternM: [0.5, 1.4, 0.5, 15.6], color: '#3d3620', opacity: 0.3 },
  ],
  ploughed: [
    { patternM: [0.7, 0.9], color: '#2e2114', opacity: 0.12 },
    { patternM: [5, 7, 3, 9], color: '#fff', opacity: 0.05 },
  ],
  pasture: [{ patternM: [7, 8], color: '#fff', opacity: 0.02 }],
};
const BUILDING_SHADOW_M = 2.2;

function getLongestSideAngleDeg(ring: Ring): number {
  const lengths = ring.slice(1).map((to, index) => computePlanarDistance(ring[index], to));
  const index = lengths.indexOf(Math.max(...lengths));
  const [from, to] = [ring[index], ring[index + 1]];
  return radiansToDegrees(Math.atan2(to[1] - from[1], to[0] - from[0]));
}

/** In metres from the area's centre, with `x` along its longest side. */
function drawDetails(
  { kind, box: [left, top, right, bottom] }: GroundArea,
  angleDeg: number,
): string {
  const radiusM = Math.hypot(right - left, bottom - top) / 2;
  if (kind === 'building') {
    const northSlopeTop = Math.abs(angleDeg) < 90 ? -radiusM : 0;
    return `<rect x="${-radiusM}" y="${northSlopeTop}" width="${2 * radiusM}" height="${radiusM}" fill-opacity="0.28"/>`;
  }
  // One dashed line that is as wide as the field draws all of its stripes.
  return (STRIPES[kind] ?? [])
    .map(
      ({ patternM, color, opacity }) =>
        `<path d="M0 ${-radiusM}V${radiusM}" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${2 * radiusM}" stroke-dasharray="${patternM}"/>`,
    )
    .join('');
}

/** SVG elements in tile pixels. */
export function drawArea(area: GroundArea, { box: [left, top], pixelSizeM }: GroundWindow): string {
  const { kind, index, ring, box } = area;
  const formatPoint = ([x, y]: Position): string =>
    `${((x - left) / pixelSizeM).toFixed(1)} ${((y - top) / pixelSizeM).toFixed(1)}`;
  const path = `M${ring.map(formatPoint).join('L')}Z`;
  const color = `rgb(${AREA_COLORS[kind][index % AREA_COLORS[kind].length]})`;
  const shadowPx = BUILDING_SHADOW_M / pixelSizeM;
  const angleDeg = getLongestSideAngleDeg(ring);
  const center = formatPoint([(box[0] + box[2]) / 2, (box[1] + box[3]) / 2]);
  const details = drawDetails(area, angleDeg);
  return [
    kind === 'building' &&
      `<path d="${path}" fill="#101c1a" fill-opacity="0.55" transform="translate(${shadowPx} ${-shadowPx})"/>`,
    `<path d="${path}" fill="${color}" stroke="${color}"/>`,
    details && `<clipPath id="area${index}"><path d="${path}"/></clipPath>`,
    details &&
      `<g clip-path="url(#area${index})"><g transform="translate(${center}) rotate(${angleDeg}) scale(${1 / pixelSizeM})">${details}</g></g>`,
  ]
    .filter(Boolean)
    .join('');
}
