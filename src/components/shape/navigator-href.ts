import type { Href } from 'expo-router';
import type { Shape } from '@/domain/map/shape';

/** Without `cornerNumber`, the Corner Navigator chooses the corner. */
export function getNavigatorHref({ reference }: Shape, cornerNumber?: number): Href {
  return { pathname: '/navigator', params: { ...reference, corner: cornerNumber } };
}
