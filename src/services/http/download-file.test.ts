import { AxiosError } from 'axios';
import { createTestDevice, createTestPlatform } from '../../../test/test-platform';
import { downloadFile } from './download-file';
import { configureHttpClient } from './http-client';

/** Answers each request with `body` as bytes, as XMLHttpRequest does for any status. */
function stubResponse(status: number, contentType: string, body: string) {
  const data = new TextEncoder().encode(body).buffer;
  const platform = createTestPlatform(createTestDevice(), async config => {
    const response = { status, data, headers: { 'content-type': contentType }, config };
    if (status !== 200) {
      throw new AxiosError(`status=${status}`, undefined, config, null, response);
    }
    return response;
  });
  configureHttpClient(platform, jest.fn());
}

it('returns the bytes of a file', async () => {
  stubResponse(200, 'text/csv', 'a,b');

  expect([...new Uint8Array(await downloadFile('/file'))]).toEqual([97, 44, 98]);
});

it('reports a refusal with its code', async () => {
  stubResponse(404, 'application/json', '{"code": "notFound"}');

  await expect(downloadFile('/file')).rejects.toMatchObject({ status: 404, code: 'notFound' });
});

it('reports the error page of a proxy as a server fault', async () => {
  stubResponse(404, 'text/html', '<h1>Not Found</h1>');

  await expect(downloadFile('/file')).rejects.toMatchObject({ reason: 'serverFault' });
});
