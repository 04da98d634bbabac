import type { ErrorRequestHandler } from 'express';
import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ErrorResponse } from '@/domain/api/endpoint';
import { AppError } from '@/domain/errors/app-error';
import { ERROR_STATUSES } from '@/domain/errors/error-codes';
import type { Logger } from '../server-context';

/** Express and its body parser mark a malformed request with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

/** A Firestore transaction that lost each of its attempts to concurrent ones. */
const contentionErrorSchema = z.object({ code: z.literal(GrpcStatus.ABORTED) });

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (contentionErrorSchema.safeParse(error).success) {
    return new AppError('rate-limited', 'the transaction was aborted by concurrent requests');
  }
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === undefined) {
    return new AppError('internal', 'unhandled server error', { cause: error });
  }
  return status === ERROR_STATUSES['request-too-large']
    ? new AppError('request-too-large', 'request body exceeds maxBodyBytes')
    : new AppError('invalid-request', 'request URL or JSON body is malformed');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { code, message, details } = convertToAppError(error);
    if (code === 'internal') {
      logger.error(`unhandled error in route=${request.route?.path}`, error);
    }
    const body: ErrorResponse = { error: { code, message, details } };
    response.status(ERROR_STATUSES[code]).set('Cache-Control', 'no-store').json(body);
  };
}
