import type { Shape } from './shape';
import { getSourceAttribution } from '../parcel/source-attributions';

/** The credits and mandatory notices of the cadastres that supplied `shapes`, each once. */
export function listSourceNotices(shapes: readonly Shape[]): string[] {
  const notices = shapes.flatMap(({ parcel }) => {
    const attribution = parcel && getSourceAttribution(parcel);
    if (!attribution) {
      return [];
    }
    const { name, licence, licenceUrl } = attribution;
    return [[`© ${name}`, licence, licenceUrl].filter(Boolean).join(' · '), ...attribution.notices];
  });
  return [...new Set(notices)];
}
