import type { Warning } from '../../types';
import { getRegistrableDomain } from '../../url';
import { createWarning } from '../createWarning';
import { formatSiteText } from '../formatSiteText';
import { decodeHostname, splitHostname } from '../hostname';
import { findEmbeddedDomain } from './findEmbeddedDomain';
import { findForeignLetter } from './findForeignLetter';
import { findConfusableName, findMistypedName } from './findImitatedName';
import { findNameInLabels } from './findNameInLabels';
import { parseUnownedHost, type UnownedHost } from './parseUnownedHost';

/** Returns the warnings about what `hostname`, from a parsed web URL, resembles. */
export function getBrandWarnings(hostname: string): Warning[] {
  const host = parseUnownedHost(hostname);
  return [
    findLookalikeWarning(hostname, host),
    host && findBrandInHostWarning(hostname, host),
  ].filter((warning) => warning !== null);
}

function findLookalikeWarning(hostname: string, host: UnownedHost | null): Warning | null {
  const decodedHostname = decodeHostname(hostname);
  const foreignLetter = splitHostname(decodedHostname).map(findForeignLetter).find(Boolean);
  const brandTitle = host && findConfusableName(host)?.brand.title;

  if (foreignLetter) {
    const shownHost = formatSiteText(decodedHostname);
    const letter = `${foreignLetter.script} “${foreignLetter.letter}”`;
    const resemblance = brandTitle ? ` It could pass for ${brandTitle}.` : '';
    const message = `Shows as ${shownHost} with a ${letter}.${resemblance}`;
    return createWarning('LOOKALIKE_HOST', message, shownHost);
  }
  if (!brandTitle) return null;
  return createResemblanceWarning('LOOKALIKE_HOST', hostname, `looks like ${brandTitle}`);
}

function findBrandInHostWarning(hostname: string, host: UnownedHost): Warning | null {
  const embeddedDomain = findEmbeddedDomain(host);
  if (embeddedDomain) {
    const domain = formatSiteText(decodeHostname(getRegistrableDomain(hostname)));
    const message = `It reads like ${embeddedDomain}, but the site is really ${domain}.`;
    return createWarning('BRAND_IN_HOST', message, domain);
  }
  const usedName = findNameInLabels(host);
  if (usedName) {
    return createResemblanceWarning('BRAND_IN_HOST', hostname, `suggests ${usedName.brand.title}`);
  }
  const mistypedName = findMistypedName(host);
  if (!mistypedName) return null;
  const resemblance = `is spelled almost like ${mistypedName.brand.title}`;
  return createResemblanceWarning('BRAND_IN_HOST', hostname, resemblance);
}

function createResemblanceWarning(
  code: 'LOOKALIKE_HOST' | 'BRAND_IN_HOST',
  hostname: string,
  resemblance: string,
): Warning {
  const shownHost = formatSiteText(decodeHostname(hostname));
  const message = `${shownHost} ${resemblance}, but isn’t one of its known sites.`;
  return createWarning(code, message, shownHost);
}
