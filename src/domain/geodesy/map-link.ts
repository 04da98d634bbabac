const LAT = String.raw`(-?\d{1,2}\.\d+)`;
const LON = String.raw`(-?\d{1,3}\.\d+)`;
const PAIR = String.raw`${LAT}(?:,|%2c)(?:\+|%20)?${LON}`;

/** A pin comes before the centre of the view, which can be hundreds of metres from it. */
const LINK_PATTERNS = [
  `^.*!3d${LAT}!4d${LON}`,
  `(?:[?&](?:q|query|coordinate)=|/search/|/place/)${PAIR}`,
  `[?&]m?lat=${LAT}&m?lon=${LON}`,
  `(?:^geo:|[?&]ll=)${PAIR}`,
  // The centre is not the position of a named place or a route.
  `^(?!.*/(?:place|search|dir)/).*/@${PAIR}`,
].map((source) => new RegExp(source));

/** Returns the `lat, lon` of a lower-case `geo:` URI or map link; null for any other text. */
export function extractLinkCoordinate(text: string): string | null {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? `${match[1]}, ${match[2]}` : null;
}
