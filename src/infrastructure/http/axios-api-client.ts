import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type {
  ApiClient,
  Credentials,
  GetCredentials,
  RequestOptions,
} from '@/application/core/api-client';
import type { CoreAdapters } from '@/application/core/core-services';
import { INSTALLATION_ID_HEADER, type EndpointAccess } from '@/domain/api/endpoint';
import { AppError } from '@/domain/errors/app-error';
import { convertToAppError, parseResponseBody } from './response-errors';

interface ApiClientOptions extends Pick<CoreAdapters, 'crashReporter'> {
  baseUrl: string;
  installationId: string;
  getCredentials: GetCredentials;
}

const DEFAULT_TIMEOUT_MS = 20_000;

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
  crashReporter,
}: ApiClientOptions): ApiClient {
  const http = createAxios({
    baseURL: baseUrl,
    headers: { [INSTALLATION_ID_HEADER]: installationId },
  });

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    access: EndpointAccess,
    readBody: (response: AxiosResponse) => Body,
    { signal, uid, onHeaders, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<Body> {
    const credentials =
      access === 'public' ? null : await getCredentialsWithTimeout(getCredentials, timeoutMs);
    if (uid !== undefined && credentials?.uid !== uid) {
      throw new AppError('unauthenticated', 'options.uid is not the signed-in account');
    }
    const headers = credentials ? { Authorization: `Bearer ${credentials.idToken}` } : {};
    try {
      const response = await http.request({ ...config, headers, signal, timeout: timeoutMs });
      onHeaders?.(response.headers);
      return readBody(response);
    } catch (cause) {
      const error = convertToAppError(cause);
      if (error.code === 'invalid-response') {
        crashReporter.reportError(error);
      }
      throw error;
    }
  }

  return {
    baseUrl,
    callEndpoint: ({ path, access, responseSchema }, body, options) =>
      sendRequest(
        { method: 'POST', url: path, data: body },
        access,
        (response) => parseResponseBody(responseSchema, response),
        options,
      ),
    getBytes: (path, access, options) =>
      sendRequest(
        { method: 'GET', url: path, responseType: 'arraybuffer' },
        access,
        ({ data }) => new Uint8Array(data),
        options,
      ),
  };
}
