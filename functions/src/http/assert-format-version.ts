import { z } from 'zod';
import { AppError } from '@/domain/errors/app-error';

const versionedBodySchema = z.object({ formatVersion: z.int() });

/** An older app must be updated. A newer one retries until the functions are deployed. */
export function assertFormatVersion(body: unknown, serverVersion: number): void {
  const formatVersion = versionedBodySchema.safeParse(body).data?.formatVersion ?? 0;
  if (formatVersion !== serverVersion) {
    throw new AppError(
      formatVersion < serverVersion ? 'update-required' : 'server-unavailable',
      `formatVersion=${formatVersion} differs from serverVersion=${serverVersion}`,
    );
  }
}
