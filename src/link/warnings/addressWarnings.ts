import type { Warning } from '../types';
import type { ParsedUrl } from '../url';
import { createWarning } from './createWarning';
import { formatSiteText } from './formatSiteText';
import { decodeHostname, splitHostname } from './hostname';

/** The URL parser has already converted every other spelling of an address to one of these. */
const IP_HOSTNAME = /^(?:\[.+\]|\d{1,3}(?:\.\d{1,3}){3})$/;
/** The large TLDs with the highest phishing rates in Interisle's Phishing Landscape 2025. */
const HIGH_ABUSE_TLDS = ['bond', 'cfd', 'icu', 'lol', 'pro', 'sbs', 'top', 'vip', 'xin'];
const FILE_EXTENSION_TLDS = ['mov', 'zip'];

/** Returns the warnings about the form of one web URL's authority. */
export function getAddressWarnings(url: ParsedUrl): Warning[] {
  return [
    findUserinfoWarning(url),
    findIpHostWarning(url),
    findPunycodeWarning(url),
    findSuspiciousTldWarning(url),
  ].filter((warning) => warning !== null);
}

function findUserinfoWarning({ username, password, hostname }: ParsedUrl): Warning | null {
  if (username === '' && password === '') return null;
  // The message omits the userinfo, which can be a real password.
  const host = formatSiteText(hostname);
  return createWarning('USERINFO', `The part before “@” isn’t the site. It goes to ${host}.`, host);
}

function findIpHostWarning({ hostname }: ParsedUrl): Warning | null {
  if (!IP_HOSTNAME.test(hostname)) return null;
  return createWarning('IP_HOST', `${hostname} doesn’t tell you who runs the site.`, hostname);
}

function findPunycodeWarning({ hostname }: ParsedUrl): Warning | null {
  if (!hostname.includes('xn--')) return null;
  const encodedHost = formatSiteText(splitHostname(hostname).join('.'));
  const decodedHost = formatSiteText(decodeHostname(hostname));
  const spellings =
    decodedHost === encodedHost
      ? `${encodedHost} is an encoded name.`
      : `${decodedHost} is also written ${encodedHost}.`;
  return createWarning('PUNYCODE', `${spellings} Some letters can pass for others.`, decodedHost);
}

function findSuspiciousTldWarning({ hostname }: ParsedUrl): Warning | null {
  const tld = splitHostname(hostname).at(-1) ?? '';
  const ending = `.${tld}`;
  if (HIGH_ABUSE_TLDS.includes(tld)) {
    const message = `Addresses ending in ${ending} are used for scams more often than most.`;
    return createWarning('SUSPICIOUS_TLD', message, ending);
  }
  if (FILE_EXTENSION_TLDS.includes(tld)) {
    const message = `The ending ${ending} makes this website look like a file.`;
    return createWarning('SUSPICIOUS_TLD', message, ending);
  }
  return null;
}
