import type { Region } from './regions';

/**
 * Present on an imagery tile of a pack that lacks its LIDAR hillshade, because that source failed.
 * The tile completes the pack, which is then out of date.
 */
export const PLAIN_IMAGERY_HEADER = 'x-plain-imagery';

/** Spain and Italy block bulk requests, and Romania's service is usually offline. */
const ONLINE_ONLY_OUTLINE_COUNTRIES: readonly Region[] = ['ES', 'IT', 'RO'];

/** Where this is false, a pack's outline tiles are transparent and only saved parcels are drawn. */
export function hasPackOutlines(region: Region): boolean {
  return !ONLINE_ONLY_OUTLINE_COUNTRIES.includes(region);
}
