import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { type BrowserContextOptions, chromium, type Page } from 'playwright-core';

import { addFakeBlogRoutes } from '../../dev/fakeBlogRoutes';
import { createFakeBlogSource } from '../../dev/fakeBlogSource';
import { startFixtureServer } from '../../dev/fixtures/startFixtureServer';
import { addRelayRoute } from '../../dev/preview/relayRoute';
import { FetchError, type FetchNoRedirect } from '../../src/link/fetchNoRedirect';
import { findChromium } from './findChromium';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export type Preview = {
  /** Creates a blank page with its own empty storage. `page.goto('/')` then opens the app. */
  createPage(options?: BrowserContextOptions): Promise<Page>;
  close(): Promise<void>;
};

/** Serves an exported preview with the relay and the sample blog on loopback, and starts Chromium. */
export async function startPreview(
  previewDirectory = process.env.PREVIEW_DIRECTORY,
): Promise<Preview> {
  if (!previewDirectory)
    throw new Error('startPreview requires previewDirectory or PREVIEW_DIRECTORY.');

  const fixtureServer = await startFixtureServer();
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: previewDirectory });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  addRelayRoute(server, {
    fetchNoRedirect: restrictToFixtures(fixtureServer.fetchNoRedirect),
    isPreviewOrigin: (origin) => origin === server.listeningOrigin,
  });
  addFakeBlogRoutes(server, createFakeBlogSource());
  await server.listen({ host: '127.0.0.1', port: 0 });

  const browser = await chromium.launch({ executablePath: findChromium() });
  return {
    createPage: (options) =>
      browser.newPage({
        baseURL: server.listeningOrigin,
        viewport: PHONE_VIEWPORT,
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      }),
    async close() {
      await browser.close();
      await server.close();
      await fixtureServer.close();
    },
  };
}

function restrictToFixtures(fetchNoRedirect: FetchNoRedirect): FetchNoRedirect {
  return async (url, ...rest) => {
    if (new URL(url).hostname.endsWith('.example')) return fetchNoRedirect(url, ...rest);
    throw new FetchError('DNS_FAIL', `Browser tests request only *.example hosts, not ${url}.`);
  };
}
