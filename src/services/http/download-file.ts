import type { AxiosResponseHeaders } from 'axios';
import { FILE_TRANSFER_TIMEOUT_MS, httpClient } from './http-client';

/** `responseType` also applies to a refusal, which is the only JSON that these routes answer. */
function parseErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isJson = headers.has('Content-Type', 'application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

export async function downloadFile(url: string, query?: object): Promise<ArrayBuffer> {
  const response = await httpClient.get<ArrayBuffer>(url, {
    params: query,
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    transformResponse: parseErrorBody,
  });
  return response.data;
}
