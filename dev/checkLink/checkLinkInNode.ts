import { randomUUID } from 'node:crypto';

import { checkLink, type CheckLinkOptions } from '../../src/link/checkLink';
import type { LinkCheck } from '../../src/link/types';

/** Calls `checkLink` with Node's clock and ids. Node has no network state, so it counts as online. */
export function checkLinkInNode(
  inputUrl: string,
  options: Partial<CheckLinkOptions> & Pick<CheckLinkOptions, 'fetchNoRedirect'>,
): Promise<LinkCheck> {
  return checkLink(inputUrl, {
    getIsOnline: async () => true,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    ...options,
  });
}
