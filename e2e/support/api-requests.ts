import type { AxiosError } from 'axios';
import { httpClient } from '../../src/services/http/http-client';
import { sendRequest } from '../../src/services/http/send-request';

export type ApiClient = typeof sendRequest;

httpClient.defaults.proxy = false;
httpClient.interceptors.response.use(undefined, ({ config, message, response }: AxiosError) => {
  throw new Error(`${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`);
});

/** Binds the app's typed `sendRequest` to one server and session. A refusal rejects. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  return (method, pathTemplate, options) => {
    // axios copies its defaults synchronously, so concurrent clients keep their own tokens.
    httpClient.defaults.baseURL = serverUrl;
    httpClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
    return sendRequest(method, pathTemplate, options);
  };
}
