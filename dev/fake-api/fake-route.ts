import { match } from 'path-to-regexp';
import { ApiError } from '../../src/services/http/http-errors';
import type {
  ApiMethod,
  ApiPath,
  Operation,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from '../../src/services/http/operation-types';
import type { Schema } from '../../src/types/api';
import type { FakeUser } from './fake-state';

export interface FakeRequest<Query = unknown, Body = unknown> {
  path: Partial<Record<string, string>>;
  query: Query;
  body: Body;
  /** Answers 401 unless the request has a valid token. */
  requireUser(): FakeUser;
}

export interface FakeRoute {
  method: ApiMethod;
  matchUrl(url: string): { params: FakeRequest['path'] } | false;
  handleRequest(request: FakeRequest): unknown;
}

type Handler<Op> = (
  request: FakeRequest<NonNullable<QueryParameters<Op>>, RequestBody<Op>>,
) => ResponseBody<Op>;

/** Defines a route whose request and response are checked against the OpenAPI file. */
export function defineRoute<Method extends ApiMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  handleRequest: Handler<Operation<Method, Path>>,
): FakeRoute {
  const matchUrl = match<FakeRequest['path']>(pathTemplate.replace(/\{(\w+)\}/g, ':$1'));
  return { method, matchUrl, handleRequest };
}

export function refuseRequest(
  status: number,
  code: Schema<'ErrorCode'>,
  details?: Partial<Schema<'ErrorResponse'>>,
): never {
  throw new ApiError(status, { code, message: `the fake API answered code=${code}`, ...details });
}

export function requireById<Item extends { id: string }>(
  items: Item[],
  id: string | undefined,
): Item {
  return items.find(item => item.id === id) ?? refuseRequest(404, 'notFound');
}
