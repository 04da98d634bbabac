import { useMutation } from '@tanstack/react-query';
import { AppError } from '@/domain/errors/app-error';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import type { Shape } from '@/domain/shape/shape';
import { useServices } from '../core/use-services';

/** The destination is the shape's centroid, or the first corner of a drawing without an area. */
export function useOpenNavigationApp(): (shape: Shape) => void {
  const { linking, createNavigationUrl } = useServices();
  return useMutation({
    mutationFn: ({ outline, boundary }: Shape) => {
      const destination = outline ? findInteriorPoint(outline.geometry) : boundary.corners[0];
      return linking.openUrl(createNavigationUrl(destination)).catch((cause: unknown) => {
        throw new AppError('navigation-app-unavailable', 'no app opened the navigation URL', {
          cause,
        });
      });
    },
  }).mutate;
}
