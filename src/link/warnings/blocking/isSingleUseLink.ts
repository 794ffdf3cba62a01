import { cleanUrl } from '../../cleaning/cleanUrl';
import type { ParsedUrl } from '../../url';
import { splitWordList } from '../../tables/wordList';
import { createLazyValue } from '../../tables/createLazyValue';
import { decodePercentEscapes } from '../decodePercentEscapes';
import { CONTENT_SEGMENTS } from './actionWords';
import { isLongToken, isRandomToken } from './isRandomToken';
import { parseAction, type Action } from './parseAction';

type Parameter = { name: string; value: string };

/** Names of a parameter that holds a secret, such as "token", "oobCode" and "token_hash". */
const SECRET_NAME = /(?:token|code|key|hash|secret|ticket|jwt|otp|signature)$|^(?:sig|tok|tkn)$/i;
/** Names of the long values that ordinary sign-in pages carry: OAuth, CSRF and sessions. */
const NON_SECRET_NAME =
  /csrf|xsrf|authenticity|client|tenant|challenge|session|state$|^nonce$|^(?:api|app|site)_?key$/i;
/** Parameters that start an OAuth or SAML sign-in, which a browser can start again. */
const AUTHORIZATION_REQUEST_NAME = /^(?:response_type|oauth_token|SAMLRequest)$/;
/** Parameters that select the action of a generic endpoint, as in "?mode=resetPassword". */
const ACTION_SELECTOR_NAME =
  /^(?:a|act|action|cmd|do|mode|op|operation|p|page|route|task|type|view)$/i;

const getContentSegments = createLazyValue(() => new Set(splitWordList(CONTENT_SEGMENTS)));

/**
 * Returns true if `url` names an account action and carries a long token, so that a request could
 * use it up. The fragment is ignored, because a request does not send it.
 *
 * @example '/verify?token=9f8e7d6c5b4a39281706f5e4', '/unsubscribe/9f8e7d6c5b4a39281706f5e4'
 * @example '/blog/how-to-reset-a-router', '/login?state=9f8e7d6c5b4a39281706f5e4' // false
 */
export function isSingleUseLink(url: ParsedUrl): boolean {
  const segments = url.pathname.split('/').map(decodePercentEscapes);
  const parameters = Array.from(url.searchParams, ([name, value]) => ({ name, value }));
  // A token can also be a name with no value, as in "/unsubscribe?9f8e7d6c5b4a39281706f5e4".
  const queryTokens = parameters.filter(
    ({ name, value }) => isLongToken(value || name) && !NON_SECRET_NAME.test(name),
  );
  const hasPathToken = segments.some(isRandomToken);
  if (queryTokens.length === 0 && !hasPathToken) return false;

  const actions = listActions(url.hostname, segments, parameters);
  const secrets = queryTokens.filter(({ name }) => SECRET_NAME.test(name));
  if (secrets.some(({ name }) => actions.length > 0 || isActionSecretName(name))) return true;

  // A token that is not named as a secret could be a public identifier, so the route must be exact.
  const exactActions = actions.filter(({ isExact }) => isExact);
  if (exactActions.length === 0 || isContentPath(segments)) return false;
  if (exactActions.every(({ kind }) => kind === 'signIn')) return hasTokenAfterAction(segments);
  return hasPathToken || hasTokenBesidesTrackers(url, queryTokens);
}

/** Returns the actions that the first subdomain label, the path and the action selectors name. */
function listActions(hostname: string, segments: string[], parameters: Parameter[]): Action[] {
  const [subdomainLabel = ''] = hostname.split('.').slice(0, -2);
  const selectorValues = parameters
    .filter(({ name }) => ACTION_SELECTOR_NAME.test(name))
    .map(({ value }) => value);
  const actions = [subdomainLabel, ...segments, ...selectorValues]
    .map(parseAction)
    .filter((action) => action !== null);
  const isAuthorizationRequest = parameters.some(({ name }) =>
    AUTHORIZATION_REQUEST_NAME.test(name),
  );
  return isAuthorizationRequest ? actions.filter(({ kind }) => kind !== 'signIn') : actions;
}

/** Matches a name that states the action itself, such as "reset_password_token" or "loginToken". */
function isActionSecretName(name: string): boolean {
  // "auth_token" and "auth_key" grant repeated access to feeds and media files.
  return parseAction(name.replace(/^auth/i, ''))?.isExact === true;
}

function isContentPath(segments: string[]): boolean {
  return segments.some((segment) => getContentSegments().has(segment));
}

function hasTokenAfterAction(segments: string[]): boolean {
  return segments.some(
    (segment, index) => isRandomToken(segments[index + 1] ?? '') && parseAction(segment)?.isExact,
  );
}

function hasTokenBesidesTrackers(url: ParsedUrl, queryTokens: Parameter[]): boolean {
  const trackerNames = new Set(cleanUrl(url.href).removedParams);
  return queryTokens.some(
    ({ name, value }) => isRandomToken(value || name) && !trackerNames.has(name),
  );
}
