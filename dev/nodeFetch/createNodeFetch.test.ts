import { brotliCompressSync, deflateSync } from 'node:zlib';

import { CONTRACT_CASES } from '../../modules/link-fetcher/contract/cases';
import { LONG_TIMEOUT_MS, runContractCase } from '../../modules/link-fetcher/contract/contractCase';
import {
  createTestServers,
  HTML_HEADERS,
  respondWith,
} from '../../modules/link-fetcher/contract/testServers';
import { createCertificate } from '../certificate';
import { createNodeFetch } from './createNodeFetch';

const { startHttpServer, closeServers } = createTestServers();
let certificate;

beforeAll(async () => {
  certificate = await createCertificate(['127.0.0.1', 'site.example']);
});
afterAll(closeServers);

describe('the fetchNoRedirect contract', () => {
  it.each(CONTRACT_CASES.map((contractCase) => [contractCase.name, contractCase]))(
    '%s',
    async (_name, contractCase) => {
      const fetchNoRedirect = createNodeFetch({ extraCaCertificate: certificate.cert });

      const result = runContractCase(contractCase, fetchNoRedirect, certificate);

      await expect(result).resolves.toBeUndefined();
    },
  );
});

it.each([
  ['deflate', deflateSync],
  ['br', brotliCompressSync],
])('decompresses %s', async (encoding, compress) => {
  const headers = { ...HTML_HEADERS, 'Content-Encoding': encoding };
  const server = await startHttpServer(respondWith(200, headers, compress('<title>Tips</title>')));

  const response = await createNodeFetch()(server.origin, 'GET', LONG_TIMEOUT_MS);

  expect(Buffer.from(response.bodySnippet).toString()).toBe('<title>Tips</title>');
});

describe('resolveEndpoint', () => {
  async function startResolvedServer() {
    const server = await startHttpServer(respondWith(200), certificate);
    const fetchNoRedirect = createNodeFetch({
      extraCaCertificate: certificate.cert,
      resolveEndpoint: () => ({ host: '127.0.0.1', port: Number(new URL(server.origin).port) }),
    });
    return { server, fetchNoRedirect };
  }

  it('keeps the host of the URL in the Host header and in SNI', async () => {
    const { server, fetchNoRedirect } = await startResolvedServer();

    await fetchNoRedirect('https://site.example/', 'HEAD', LONG_TIMEOUT_MS);

    const [{ headers, socket }] = server.requests;
    expect([headers.host, socket.servername]).toEqual(['site.example', 'site.example']);
  });

  it('checks the certificate against the host of the URL', async () => {
    const { fetchNoRedirect } = await startResolvedServer();

    const result = fetchNoRedirect('https://other.example/', 'HEAD', LONG_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'TLS_ERROR' });
  });
});
