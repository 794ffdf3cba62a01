import Fastify from 'fastify';

import { createFakeFetch, createPage } from '../../test/support/fakeFetch';
import { RELAY_PATH } from './relayProtocol';
import { addRelayRoute } from './relayRoute';

const PREVIEW_ORIGIN = 'http://localhost:8081';

async function callRelay(url, originHeaders) {
  const { fetchNoRedirect, requests } = createFakeFetch({
    'https://site.example/': createPage('Site'),
  });
  const server = Fastify();
  addRelayRoute(server, {
    fetchNoRedirect,
    isPreviewOrigin: (origin) => origin === PREVIEW_ORIGIN,
  });
  const reply = await server.inject({
    method: 'POST',
    url: RELAY_PATH,
    headers: { 'content-type': 'text/plain', ...originHeaders },
    body: JSON.stringify({ url, method: 'HEAD', timeoutMs: 1000 }),
  });
  return { reply, requests };
}

it('relays a response to the preview', async () => {
  const { reply } = await callRelay('https://site.example/', { origin: PREVIEW_ORIGIN });

  expect(reply.json().response.status).toBe(200);
});

it('relays an error code to the preview', async () => {
  const { reply } = await callRelay('https://unknown.example/', { origin: PREVIEW_ORIGIN });

  expect(reply.json().errorCode).toBe('DNS_FAIL');
});

it.each([{ origin: 'https://other.example' }, {}])(
  'makes no request for the headers %j',
  async (headers) => {
    const { reply, requests } = await callRelay('https://site.example/', headers);

    expect(reply.statusCode).toBe(403);
    expect(requests).toEqual([]);
  },
);
