import {
  create as createAxios,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {
  ApiClient,
  Credentials,
  GetCredentials,
  RequestOptions,
} from '@/application/core/api-client';
import {
  errorResponseSchema,
  INSTALLATION_ID_HEADER,
  type EndpointAccess,
} from '@/domain/api/endpoint';
import { AppError } from '@/domain/errors/app-error';

interface ApiClientOptions {
  baseUrl: string;
  installationId: string;
  getCredentials: GetCredentials;
}

const DEFAULT_TIMEOUT_MS = 20_000;
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function readErrorBody({ data, headers, config }: AxiosResponse): unknown {
  const isEncodedJson =
    config.responseType === 'arraybuffer' && String(headers['content-type']).includes('json');
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(new Uint8Array(data))) : data;
}

function convertToAppError(cause: unknown): AppError {
  if (!isAxiosError(cause) || !cause.response) {
    const isTimeout = isAxiosError(cause) && TIMEOUT_ERROR_CODES.includes(cause.code ?? '');
    return isTimeout
      ? new AppError('request-timeout', 'request exceeded timeoutMs')
      : new AppError('network-unavailable', 'request received no response');
  }
  const body = errorResponseSchema.safeParse(readErrorBody(cause.response)).data;
  // A body in another format comes from a proxy, a captive portal or Google's front end.
  return body
    ? new AppError(body.error.code, body.error.message, { details: body.error.details })
    : new AppError(
        'network-unavailable',
        `response with status=${cause.response.status} has no error code`,
      );
}

/** Firebase waits up to 60 s for a token refresh on a stalled connection. */
function getCredentialsWithTimeout(
  getCredentials: GetCredentials,
  timeoutMs: number,
): Promise<Credentials | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new AppError('request-timeout', `token refresh exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void getCredentials()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createAxiosApiClient({
  baseUrl,
  installationId,
  getCredentials,
}: ApiClientOptions): ApiClient {
  const http = createAxios({
    baseURL: baseUrl,
    headers: { [INSTALLATION_ID_HEADER]: installationId },
  });

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    access: EndpointAccess,
    { signal, uid, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<Body> {
    const credentials =
      access === 'public' ? null : await getCredentialsWithTimeout(getCredentials, timeoutMs);
    if (uid !== undefined && credentials?.uid !== uid) {
      throw new AppError('unauthenticated', 'options.uid is not the signed-in account');
    }
    const headers = credentials ? { Authorization: `Bearer ${credentials.idToken}` } : {};
    try {
      const response = await http.request<Body>({ ...config, headers, signal, timeout: timeoutMs });
      return response.data;
    } catch (cause) {
      throw convertToAppError(cause);
    }
  }

  return {
    baseUrl,
    callEndpoint: async ({ path, access, responseSchema }, body, options) => {
      const result = responseSchema.safeParse(
        await sendRequest({ method: 'POST', url: path, data: body }, access, options),
      );
      if (!result.success) {
        throw new AppError('network-unavailable', `response of path=${path} fails its schema`, {
          cause: result.error,
        });
      }
      return result.data;
    },
    getBytes: async (path, access, options) =>
      new Uint8Array(
        await sendRequest<ArrayBuffer>(
          { method: 'GET', url: path, responseType: 'arraybuffer' },
          access,
          options,
        ),
      ),
  };
}
