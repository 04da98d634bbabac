export const BRAND_COLOR = '#15174C';

/** A boundary stone on the corner of a parcel outline, on a transparent 100 × 100 canvas. */
export const BRAND_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <path d="M37 70 L31 27 L66 19 L82 42 L76 70 Z" fill="#FFD60A" fill-opacity="0.14" stroke="#FFD60A" stroke-width="4" stroke-linejoin="round"/>
  <path d="M22 82 L24 57 C24 49 29 44 36 44 C43 44 48 49 48 57 L50 82 Z" fill="${BRAND_COLOR}" stroke="${BRAND_COLOR}" stroke-width="7" stroke-linejoin="round"/>
  <path d="M23 81 L25 57 C25 50 30 45 36 45 C42 45 47 50 47 57 L49 81 Z" fill="#FFFFFF" stroke="#FFFFFF" stroke-width="2" stroke-linejoin="round"/>
  <path d="M36 54 V66 M30 60 H42" stroke="${BRAND_COLOR}" stroke-width="3" stroke-linecap="round"/>
</svg>`;
