import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createSupportServer } from '../../dev/server/createSupportServer';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const server = createSupportServer({
  previewOrigin: PREVIEW_ORIGIN,
  printPdf: async ({ html }) => Buffer.from(`PDF of ${html}`),
});

function postPrintRequest(headers: Record<string, string>) {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}/print`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ html: 'page' }),
  });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

test('prints for the preview origin', async () => {
  const response = await postPrintRequest({ origin: PREVIEW_ORIGIN });

  expect(await response.text()).toBe('PDF of page');
});

test.each([{ origin: 'http://localhost:3000' }, {}])(
  'refuses a print request with headers %j',
  async (headers) => {
    const response = await postPrintRequest(headers);

    expect(response.status).toBe(403);
  },
);
