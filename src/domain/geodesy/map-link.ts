interface LinkFormat {
  pattern: RegExp;
  isLongitudeFirst: boolean;
}

const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = `${DEGREES},[+ ]?${DEGREES}`;
const MAPY_LINK = String.raw`mapy\.(?:cz|com)/.*`;

function defineFormat(source: string, { isLongitudeFirst = false } = {}): LinkFormat {
  return { pattern: new RegExp(source), isLongitudeFirst };
}

/** A destination or pin comes before the centre of the view, which can be far from it. */
const LINK_FORMATS = [
  // Mapy.cz.
  defineFormat(`${MAPY_LINK}[?&](?:id|end|center)=${PAIR}`, { isLongitudeFirst: true }),
  // The last waypoint of a route: Google and Apple, OpenStreetMap, Bing, then Google's long form.
  defineFormat(`[?&](?:destination|daddr|to)=${PAIR}`),
  defineFormat(`[?&]route=[^&]*;${PAIR}`),
  defineFormat(String.raw`[?&]rtp=[^&]*~pos\.${DEGREES}_${DEGREES}(?![^&]*~)`),
  defineFormat(`/dir/(?:[^@]*/)?'?${PAIR}'?/?(?:@|data=|[?]|$)`),
  defineFormat(`/dir/.*!2m2!1d${DEGREES}!2d${DEGREES}(?!.*!1m)`, { isLongitudeFirst: true }),
  // A pin: Google, Google and Apple, OpenStreetMap, Bing, a `geo:` URI.
  defineFormat(`^.*!3d${DEGREES}!4d${DEGREES}`),
  defineFormat(`(?:[?&](?:q|query|coordinate|where1)=(?:loc:)?|/search/|/place/)${PAIR}`),
  defineFormat(`^(?=.*[?&]m?lat=${DEGREES})(?=.*[?&]m?lon=${DEGREES})`),
  defineFormat(String.raw`[?&](?:sp=point\.|ppois=)${DEGREES}_${DEGREES}`),
  defineFormat(String.raw`(?:^geo:(?!0\.0+,0\.0+\?)|[?&]ll=)${PAIR}`),
  // The centre of the view: OpenStreetMap, Bing, Apple, Mapy.cz, Google.
  defineFormat(String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`),
  defineFormat(`[?&]cp=${DEGREES}~${DEGREES}`),
  defineFormat(`[?&]center=${PAIR}`),
  defineFormat(String.raw`^(?=.*${MAPY_LINK}[?&]y=${DEGREES})(?=.*[?&]x=${DEGREES})`),
  // In a link to a named place or a route, it is not the position that the link is about.
  defineFormat(`^(?!.*/(?:place|search|dir)/).*/@${PAIR}`),
];

export function isLink(text: string): boolean {
  return /https?:\/\/|^\s*(?:www\.|geo:)/i.test(text);
}

/** Returns the `lat, lon` of a lower-case `geo:` URI or map link; null for any other text. */
export function extractLinkCoordinate(text: string): string | null {
  const decodedText = text.replace(/%(?:20|21|27|2b|2c|3a|3b|40|7e)/g, decodeURIComponent);
  for (const { pattern, isLongitudeFirst } of LINK_FORMATS) {
    const [, first, second] = pattern.exec(decodedText) ?? [];
    if (first !== undefined) {
      return isLongitudeFirst ? `${second}, ${first}` : `${first}, ${second}`;
    }
  }
  return null;
}
