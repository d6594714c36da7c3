import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { ApiError } from '../../src/services/http/http-errors';

export interface FakeSwitches {
  /** A delay beyond the request's timeout produces a timeout. */
  delayMs: number;
  /** `lostReply` applies each write, then drops its response. */
  failure: 'none' | 'network' | 'server' | 'lostReply';
  /** Refuses the last desk-day of each booking request, as if someone had just taken it. */
  hasConflict: boolean;
}

type RequestHandler = (request: InternalAxiosRequestConfig) => unknown;

/** Simulates the network between axios and `handleRequest`. */
export function createFakeAdapter(
  switches: FakeSwitches,
  handleRequest: RequestHandler,
): AxiosAdapter {
  return async request => {
    await simulateDelay(switches.delayMs, request);
    if (switches.failure === 'network') {
      throw new AxiosError('failure=network', AxiosError.ERR_NETWORK, request);
    }
    const result =
      switches.failure === 'server'
        ? { status: 503, data: { code: 'serviceUnavailable' } }
        : runHandler(handleRequest, request);
    if (switches.failure === 'lostReply' && request.method !== 'get') {
      throw new AxiosError('failure=lostReply', AxiosError.ERR_NETWORK, request);
    }
    const response: AxiosResponse = { ...result, statusText: '', headers: {}, config: request };
    if (response.status >= 400) {
      throw new AxiosError(`status=${response.status}`, undefined, request, null, response);
    }
    return response;
  };
}

async function simulateDelay(delayMs: number, request: InternalAxiosRequestConfig): Promise<void> {
  const { timeout = Infinity } = request;
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, Math.min(delayMs, timeout)));
  }
  if (delayMs > timeout) {
    throw new AxiosError(
      `delayMs=${delayMs} exceeds timeout=${timeout}`,
      AxiosError.ETIMEDOUT,
      request,
    );
  }
}

function runHandler(
  handleRequest: RequestHandler,
  request: InternalAxiosRequestConfig,
): { status: number; data: unknown } {
  try {
    const body = handleRequest(request);
    // Serialising keeps the app from holding references into the fake's state.
    return {
      status: 200,
      data: request.responseType === 'arraybuffer' ? body : JSON.stringify(body),
    };
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: error.status, data: error.body };
    }
    throw error;
  }
}
