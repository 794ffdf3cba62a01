import type { BlockingWarningCode, Warning } from '../../types';
import type { ParsedUrl } from '../../url';
import { createWarning } from '../createWarning';
import { formatSiteText } from '../formatSiteText';
import { describeAppLink } from './describeAppLink';
import { getMatchingBlockingCodes } from './getBlockingWarningCode';

/** Returns a warning for each blocking rule that `url` matches, even if the user overrode it. */
export function getBlockingWarnings(url: ParsedUrl): Warning[] {
  return getMatchingBlockingCodes(url).map((code) => createBlockingWarning(code, url));
}

function createBlockingWarning(code: BlockingWarningCode, url: ParsedUrl): Warning {
  switch (code) {
    case 'SINGLE_USE_LINK':
      return createWarning(
        code,
        'It looks like a personal sign-in, confirm or unsubscribe link. A check can use it up.',
      );
    case 'PRIVATE_ADDRESS': {
      const host = formatSiteText(url.hostname);
      const message = `${host} is on your own phone or network. A visit could change a device’s settings.`;
      return createWarning(code, message, host);
    }
    case 'APP_SCHEME': {
      const { appName } = describeAppLink(url);
      const message = `It asks to open the ${appName} app, where this check can’t follow.`;
      return createWarning(code, message, appName);
    }
    case 'UNSAFE_SCHEME': {
      const message = `It leads to a “${url.protocol}” address, which can run code or open your files.`;
      return createWarning(code, message, url.protocol);
    }
  }
}
