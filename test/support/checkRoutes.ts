import { checkLinkInNode } from '../../dev/checkLink/checkLinkInNode';
import type { CheckLinkOptions } from '../../src/link/checkLink';
import { createFakeFetch, type FakeRoute } from './fakeFetch';

/** Checks `inputUrl` against `routes`. `requestLines` lists the requests as "METHOD url". */
export async function checkRoutes(
  inputUrl: string,
  routes: Record<string, FakeRoute>,
  options: Partial<CheckLinkOptions> = {},
) {
  const { fetchNoRedirect, requests } = createFakeFetch(routes);
  const check = await checkLinkInNode(inputUrl, { fetchNoRedirect, ...options });
  return {
    check,
    warningCodes: check.warnings.map(({ code }) => code),
    requests,
    requestLines: requests.map(({ method, url }) => `${method} ${url}`),
  };
}
