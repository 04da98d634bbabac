import { isAxiosError, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { errorResponseSchema } from '@/domain/api/endpoint';
import { AppError } from '@/domain/errors/app-error';

const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
/** Google's front end answers this when no instance of the function is free. */
const OVERLOAD_STATUS = 429;

function isJson({ headers }: AxiosResponse): boolean {
  return String(headers['content-type']).includes('json');
}

function readJson({ data, config }: AxiosResponse): unknown {
  return config.responseType === 'arraybuffer'
    ? JSON.parse(new TextDecoder().decode(new Uint8Array(data)))
    : data;
}

/** Our server answers in JSON, so another format comes from a captive portal or a proxy. */
function createUnreadableResponseError(response: AxiosResponse, cause: unknown): AppError {
  const description = `response of path=${response.config.url} with status=${response.status}`;
  if (response.status >= 500 || response.status === OVERLOAD_STATUS) {
    return new AppError('server-unavailable', `${description} has no error code`);
  }
  return isJson(response)
    ? new AppError('invalid-response', `${description} fails its schema`, { cause })
    : new AppError('network-unavailable', `${description} is not JSON`);
}

export function parseResponseBody<Schema extends z.ZodType>(
  schema: Schema,
  response: AxiosResponse,
): z.output<Schema> {
  const result = schema.safeParse(response.data);
  if (!result.success) {
    throw createUnreadableResponseError(response, result.error);
  }
  return result.data;
}

export function convertToAppError(cause: unknown): AppError {
  if (cause instanceof AppError) {
    return cause;
  }
  if (!isAxiosError(cause) || !cause.response) {
    const isTimeout = isAxiosError(cause) && TIMEOUT_ERROR_CODES.includes(cause.code ?? '');
    return isTimeout
      ? new AppError('request-timeout', 'request exceeded timeoutMs')
      : new AppError('network-unavailable', 'request received no response');
  }
  const { response } = cause;
  const result = errorResponseSchema.safeParse(isJson(response) ? readJson(response) : null);
  if (!result.success) {
    return createUnreadableResponseError(response, result.error);
  }
  const { code, message, details } = result.data.error;
  return new AppError(code, message, { details });
}
