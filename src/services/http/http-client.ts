import axios, { AxiosError, HttpStatusCode, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Platform } from '../../platform/platform';
import { convertAxiosError } from './http-errors';

const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

const requestDeadlines = new WeakMap<AxiosRequestConfig, number>();
let sessionToken: string | null = null;

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

function getAuthorizationHeaders(): Record<string, string> {
  return sessionToken === null ? {} : { Authorization: `Bearer ${sessionToken}` };
}

/** Builds the image source for a relative URL that requires the session token. */
export function buildImageSource(relativeUrl: string): {
  uri: string;
  headers: Record<string, string>;
} {
  return { uri: httpClient.getUri({ url: relativeUrl }), headers: getAuthorizationHeaders() };
}

/** React Native reports a timeout on Android as a network error, so the clock tells them apart. */
function hasTimedOut({ code, config }: AxiosError): boolean {
  const deadline = (config && requestDeadlines.get(config)) ?? Infinity;
  return code === AxiosError.ETIMEDOUT || performance.now() >= deadline;
}

export function configureHttpClient(platform: Platform, onSessionRejected: () => void): void {
  httpClient.defaults.baseURL = platform.config.apiUrl;
  httpClient.defaults.adapter = platform.httpAdapter;

  httpClient.interceptors.request.clear();
  httpClient.interceptors.request.use(request => {
    request.headers.set({ ...getAuthorizationHeaders(), 'X-Request-ID': platform.createUuid() });
    requestDeadlines.set(request, performance.now() + (request.timeout ?? Infinity));
    return request;
  });

  httpClient.interceptors.response.clear();
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }
    // A late 401 for an earlier token must not end the current session.
    const isCurrentSession = error.config?.headers.Authorization === `Bearer ${sessionToken}`;
    if (error.response?.status === HttpStatusCode.Unauthorized && isCurrentSession) {
      onSessionRejected();
    }
    throw convertAxiosError(error, hasTimedOut(error));
  });
}
