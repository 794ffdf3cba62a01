import { GOOGLE_HOSTS } from './googleHosts';
import { prefixHosts, type WordList } from './hostIndex';
import { readProofpointV2Target, readProofpointV3Target } from './proofpoint';
import {
  createBase64QueryReader,
  createPathReader,
  createQueryReader,
  readAmpCacheTarget,
  readAmpViewerTarget,
  readGoogleTarget,
  readWholeQuery,
  type TargetReader,
} from './targetReaders';

export type WrapperRule = {
  /** The service's name, as the hop list shows it. */
  name: string;
  /** Use `*.` only where nobody but the service controls what a subdomain serves. */
  hosts: WordList;
  path: RegExp;
  readTarget: TargetReader;
  isMailSecurity?: true;
};

const PROOFPOINT_HOSTS = 'urldefense.proofpoint.com urldefense.com urldefense.us';

const MAIL_SECURITY_RULES: WrapperRule[] = [
  {
    name: 'Outlook Safe Links',
    hosts: '*.safelinks.protection.outlook.com *.safelinks.protection.office365.us',
    path: /^\/(?:ap\/[\w-]+\/?)?$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Teams Safe Links',
    hosts: 'statics.teams.cdn.office.net teams.public.onecdn.static.microsoft',
    path: /^\/evergreen-assets\/safelinks\/\d+\/atp-safelinks\.html$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Proofpoint',
    hosts: PROOFPOINT_HOSTS,
    path: /^\/v1\/url$/,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'Proofpoint',
    hosts: PROOFPOINT_HOSTS,
    path: /^\/v2\/url$/,
    readTarget: readProofpointV2Target,
  },
  {
    name: 'Proofpoint',
    hosts: PROOFPOINT_HOSTS,
    path: /^\/v3\/__/,
    readTarget: readProofpointV3Target,
  },
];

const SEARCH_RULES: WrapperRule[] = [
  {
    name: 'Google',
    hosts: `${GOOGLE_HOSTS} ${prefixHosts('images.', GOOGLE_HOSTS)}`,
    path: /^\/url$/,
    readTarget: readGoogleTarget,
  },
  { name: 'Google AMP', hosts: GOOGLE_HOSTS, path: /^\/amp\//, readTarget: readAmpViewerTarget },
  {
    name: 'AMP cache',
    hosts: '*.cdn.ampproject.org *.bing-amp.com',
    path: /^\/[cvi]\//,
    readTarget: readAmpCacheTarget,
  },
  {
    name: 'Bing',
    hosts: 'bing.com cn.bing.com',
    path: /^\/ck\/a$/,
    readTarget: createBase64QueryReader('u', 'a1'),
  },
  {
    name: 'Yahoo',
    hosts: 'r.search.yahoo.com',
    path: /\/RU=/,
    readTarget: createPathReader(/\/RU=([^/]+)/),
  },
  {
    name: 'Facebook',
    hosts: 'facebook.com l.facebook.com lm.facebook.com m.facebook.com',
    path: /^\/l\.php$/,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'Instagram',
    hosts: 'l.instagram.com',
    path: /^\/(?:l\.php)?$/,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'YouTube',
    hosts: 'youtube.com m.youtube.com',
    path: /^\/redirect$/,
    readTarget: createQueryReader('q'),
  },
  { name: 'href.li', hosts: 'href.li', path: /^\/$/, readTarget: readWholeQuery },
];

export const WRAPPER_RULES: WrapperRule[] = [
  ...MAIL_SECURITY_RULES.map((rule): WrapperRule => ({ ...rule, isMailSecurity: true })),
  ...SEARCH_RULES,
];
