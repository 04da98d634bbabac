export const BRAND_COLOR = '#15174C';

/** A boundary stone on the corner of a parcel outline, on a transparent 100 × 100 canvas. */
export const BRAND_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <path d="M48 76 L15 53 L27 24 L66 19 L85 51 Z" fill="#262A7A" stroke="#FFD60A" stroke-width="4" stroke-linejoin="round"/>
  <path d="M48 39 L59 44.5 L60.5 76 L48 83 L35.5 76 L37 44.5 Z" fill="${BRAND_COLOR}" stroke="${BRAND_COLOR}" stroke-width="5" stroke-linejoin="round"/>
  <path d="M37 44.5 L48 50 L48 83 L35.5 76 Z" fill="#DDE1F7"/>
  <path d="M59 44.5 L48 50 L48 83 L60.5 76 Z" fill="#9FA7DC"/>
  <path d="M48 39 L59 44.5 L48 50 L37 44.5 Z" fill="#FFFFFF"/>
  <ellipse cx="48" cy="44.5" rx="3.4" ry="1.8" fill="#D92D20"/>
</svg>`;
