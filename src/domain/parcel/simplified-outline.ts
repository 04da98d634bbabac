import type { Parcel } from './parcel';
import type { CadastreSourceId } from './source-attributions';

const SIMPLIFYING_SOURCE_ID: CadastreSourceId = 'gb-planning-data';

/** True where the source leaves out vertices, so that corners, sides and area are approximate. */
export function isOutlineSimplified({ sourceId }: Pick<Parcel, 'sourceId'>): boolean {
  return sourceId === SIMPLIFYING_SOURCE_ID;
}
