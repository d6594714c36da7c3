import { httpClient } from './http-client';
import type {
  ApiMethod,
  ApiPath,
  Operation,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
} from './operation-types';
import type { paths } from './schema';

interface RequestOptions<Op> {
  path?: PathParameters<Op> & Record<string, string>;
  query?: QueryParameters<Op>;
  body?: RequestBody<Op>;
}

/** Sends a JSON request whose route, parameters and response are typed by the OpenAPI file. */
export async function sendRequest<Method extends ApiMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  { path, query, body }: RequestOptions<Operation<Method, Path>> = {},
): Promise<ResponseBody<Operation<Method, Path>>> {
  const url = buildUrl(pathTemplate, path);
  const response = await httpClient.request({ method, url, params: query, data: body });
  return response.data;
}

export function buildUrl(
  pathTemplate: keyof paths,
  parameters: Record<string, string> = {},
): string {
  return Object.entries(parameters).reduce<string>(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    pathTemplate,
  );
}
