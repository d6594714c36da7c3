import { HttpStatusCode, type AxiosError } from 'axios';
import type { Schema } from '../../types/api';

/** The server understood the request and refused it. Repeating it gives the same answer. */
export class ApiError extends Error {
  readonly code: Schema<'ErrorCode'>;

  constructor(
    readonly status: number,
    readonly body: Schema<'ErrorResponse'>,
  ) {
    super(`status=${status} code=${body.code}`);
    this.name = 'ApiError';
    this.code = body.code;
  }
}

/** No usable response arrived. The request may or may not have taken effect. */
export class TransportError extends Error {
  constructor(readonly reason: 'unreachable' | 'timeout' | 'serverFault') {
    super(`reason=${reason}`);
    this.name = 'TransportError';
  }
}

export function convertAxiosError(
  { response }: AxiosError<Schema<'ErrorResponse'> | null>,
  hasTimedOut: boolean,
): ApiError | TransportError {
  if (!response) {
    return new TransportError(hasTimedOut ? 'timeout' : 'unreachable');
  }
  // A body without `code` comes from a proxy or a captive portal.
  if (response.status >= HttpStatusCode.InternalServerError || !response.data?.code) {
    return new TransportError('serverFault');
  }
  return new ApiError(response.status, response.data);
}
