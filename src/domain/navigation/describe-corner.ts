import type { TFunction } from 'i18next';
import type { Corner } from '../geometry/boundary';

/** For example "Corner 3", or "Corner 13 · A" for a corner with a name. */
export function describeCorner(
  { number, name }: Pick<Corner, 'number' | 'name'>,
  t: TFunction,
): string {
  return [t('common.cornerNumber', { number }), name].filter(Boolean).join(' · ');
}
