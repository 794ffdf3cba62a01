import { readProofpointV2Target, readProofpointV3Target } from '../proofpoint';
import { createBase64QueryReader, createPathReader, createQueryReader } from '../targetReaders';
import type { WrapperRule } from './types';

const PROOFPOINT_HOSTS = 'urldefense.proofpoint.com urldefense.com urldefense.us';

/** Gateways that rewrite the links in incoming mail to scan them on click. */
export const MAIL_SECURITY_WRAPPERS: WrapperRule[] = [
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
  {
    name: 'Barracuda',
    hosts: 'linkprotect.cudasvc.com',
    path: /^\/url$/,
    readTarget: createQueryReader('a'),
  },
  {
    name: 'Cisco Secure Email',
    hosts: 'secure-web.cisco.com',
    path: /^\/[\w-]+\/[^/]+$/,
    readTarget: createPathReader(/^\/[\w-]+\/([^/]+)/),
  },
  {
    name: 'Sophos',
    hosts: '*.protection.sophos.com',
    path: /^\/$/,
    readTarget: createBase64QueryReader('u'),
  },
  {
    name: 'Symantec',
    hosts: 'clicktime.symantec.com',
    path: /^\/./,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'Trellix',
    hosts: 'protect2.fireeye.com',
    path: /^(?:\/v1)?\/url$/,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'Trend Micro',
    hosts: '*.trendmicro.com',
    path: /^\/wis\/clicktime\/v1\/query$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Trustwave',
    hosts: 'scanmail.trustwave.com',
    path: /^\/$/,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'TitanHQ',
    hosts: 'linklock.titanhq.com',
    path: /^\/analyse$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'EdgePilot',
    hosts: 'link.edgepilot.com',
    path: /^\/s\//,
    readTarget: createQueryReader('u'),
  },
];

/** Click tracking by senders, and referrer hiding by webmail. */
export const MAIL_TRACKING_WRAPPERS: WrapperRule[] = [
  {
    name: 'Amazon SES',
    hosts: '*.awstrack.me',
    path: /^\/L0\//,
    readTarget: createPathReader(/^\/L0\/([^/]+)/),
  },
  {
    name: 'GMX',
    hosts: 'deref-gmx.net deref-gmx.com',
    path: /^\/mail\/client\//,
    readTarget: createQueryReader('redirectUrl'),
  },
  {
    name: 'WEB.DE',
    hosts: 'deref-web.de',
    path: /^\/mail\/client\//,
    readTarget: createQueryReader('redirectUrl'),
  },
  {
    name: 'Reddit',
    hosts: 'click.redditmail.com',
    path: /^\/CL0\//,
    readTarget: createPathReader(/^\/CL0\/([^/]+)/),
  },
  {
    name: 'GovDelivery',
    hosts: 'links-1.govdelivery.com links-2.govdelivery.com',
    path: /^\/CL0\//,
    readTarget: createPathReader(/^\/CL0\/([^/]+)/),
  },
];
