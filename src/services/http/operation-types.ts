import type {
  OperationRequestBodyContent,
  PathsWithMethod,
  SuccessResponseJSON,
} from 'openapi-typescript-helpers';
import type { paths } from './schema';

export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type ApiPath<Method extends ApiMethod> = PathsWithMethod<paths, Method>;
export type Operation<Method extends ApiMethod, Path extends keyof paths> = NonNullable<
  paths[Path][Method]
>;

export type PathParameters<Op> = Op extends { parameters: { path?: infer Values } }
  ? Values
  : never;
export type QueryParameters<Op> = Op extends { parameters: { query?: infer Values } }
  ? Values
  : never;
export type RequestBody<Op> = OperationRequestBodyContent<Op>;

type JsonResponse<Op> = Op extends Record<string, unknown> ? SuccessResponseJSON<Op> : never;
export type ResponseBody<Op> = [JsonResponse<Op>] extends [never] ? void : JsonResponse<Op>;
