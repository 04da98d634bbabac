import type { TFunction } from 'i18next';
import { AppError, getErrorCode } from '@/domain/errors/app-error';

export function translateError(t: TFunction, error: unknown): string {
  const details = error instanceof AppError ? error.details : {};
  return t(`errors.${getErrorCode(error)}`, { replace: details });
}
