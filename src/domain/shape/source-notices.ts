import { deduplicateBy } from '../collections';
import type { Parcel } from '../parcel/parcel';
import { getSourceAttribution } from '../parcel/source-attributions';
import type { Shape } from './shape';

/** The credits and mandatory notices of cadastre sources, each once. */
export function listAttributionNotices(
  sources: readonly Pick<Parcel, 'sourceId' | 'fetchedAt'>[],
): string[] {
  // A notice depends only on the source and the year.
  const distinctSources = deduplicateBy(
    sources,
    ({ sourceId, fetchedAt }) => `${sourceId}/${new Date(fetchedAt).getUTCFullYear()}`,
  );
  const notices = distinctSources.flatMap((source) => {
    const attribution = getSourceAttribution(source);
    if (!attribution) {
      return [];
    }
    const { name, licence, licenceUrl } = attribution;
    return [[`© ${name}`, licence, licenceUrl].filter(Boolean).join(' · '), ...attribution.notices];
  });
  return [...new Set(notices)];
}

/** The notices of the cadastres that supplied `shapes`. */
export function listSourceNotices(shapes: readonly Shape[]): string[] {
  return listAttributionNotices(shapes.flatMap(({ parcel }) => parcel ?? []));
}
