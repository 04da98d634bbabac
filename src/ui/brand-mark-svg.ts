import { BRAND_COLORS, MAP_COLORS, PLAN_EDGE_COLOR } from './tokens';

/** A boundary stone on the corner of a parcel outline, on a transparent 100 × 100 canvas. */
export const BRAND_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <path d="M48 76 L15 53 L27 24 L66 19 L85 51 Z" fill="${BRAND_COLORS.parcel}" stroke="${MAP_COLORS.selection}" stroke-width="4" stroke-linejoin="round"/>
  <path d="M48 39 L59 44.5 L60.5 76 L48 83 L35.5 76 L37 44.5 Z" fill="${BRAND_COLORS.background}" stroke="${BRAND_COLORS.background}" stroke-width="5" stroke-linejoin="round"/>
  <path d="M37 44.5 L48 50 L48 83 L35.5 76 Z" fill="${BRAND_COLORS.stoneLitFace}"/>
  <path d="M59 44.5 L48 50 L48 83 L60.5 76 Z" fill="${BRAND_COLORS.stoneShadedFace}"/>
  <path d="M48 39 L59 44.5 L48 50 L37 44.5 Z" fill="${BRAND_COLORS.stoneTop}"/>
  <ellipse cx="48" cy="44.5" rx="3.4" ry="1.8" fill="${PLAN_EDGE_COLOR}"/>
</svg>`;
