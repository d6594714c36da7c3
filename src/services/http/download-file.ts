import { FILE_TRANSFER_TIMEOUT_MS, httpClient } from './http-client';

export async function downloadFile(url: string, query?: object): Promise<ArrayBuffer> {
  const response = await httpClient.get<ArrayBuffer>(url, {
    params: query,
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}
