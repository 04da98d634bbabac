import type { Href } from 'expo-router';
import type { Shape } from '@/domain/shape/shape';

/** Without `cornerNumber`, the Corner Navigator chooses the corner. */
export function getNavigatorHref({ reference }: Shape, cornerNumber?: number): Href {
  return { pathname: '/navigator', params: { ...reference, corner: cornerNumber } };
}
