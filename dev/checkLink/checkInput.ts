import { parseLinkInput } from '../../src/link/input/parseLinkInput';
import { inspectUrl } from '../../src/link/inspectUrl';
import { SAMPLE_LINKS } from '../fixtures/sampleLinks';
import { startFixtureServer } from '../fixtures/startFixtureServer';
import { createNodeFetch } from '../nodeFetch/createNodeFetch';
import { checkLinkInNode } from './checkLinkInNode';
import type { CommandOptions } from './parseArguments';

/** Returns the object that the command prints for one input. */
export async function checkInput(
  text: string,
  { isOffline, allowedWarningCodes }: CommandOptions,
): Promise<object> {
  const input = parseLinkInput(text);
  if (input.kind === 'invalid') return { inputUrl: text, error: input.message };
  if (input.kind === 'empty') return { inputUrl: text, error: 'The input is empty.' };
  const inputUrl = input.kind === 'valid' ? input.url : input.links[0].url;
  if (isOffline) return { inputUrl, ...inspectUrl(inputUrl) };

  // Only the sample links use the fixture server. Any other `*.example` host may be the user's own.
  const isSample = Object.values(SAMPLE_LINKS).some(({ url }) => url === inputUrl);
  const fixtureServer = isSample ? await startFixtureServer() : null;
  try {
    const fetchNoRedirect = fixtureServer?.fetchNoRedirect ?? createNodeFetch();
    return await checkLinkInNode(inputUrl, { fetchNoRedirect, allowedWarningCodes });
  } finally {
    await fixtureServer?.close();
  }
}
