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
const CJ_HOSTS = 'anrdoezrs.net dpbolvw.net jdoqocy.com kqzyfj.com tkqlhce.com';
const GOOGLE_REDIRECT_HOSTS = ['', 'images.', 'maps.', 'cse.']
  .map((prefix) => prefixHosts(prefix, GOOGLE_HOSTS))
  .join(' ');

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

const SEARCH_RULES: WrapperRule[] = [
  { name: 'Google', hosts: GOOGLE_REDIRECT_HOSTS, path: /^\/url$/, readTarget: readGoogleTarget },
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
    name: 'DuckDuckGo',
    hosts: 'duckduckgo.com',
    path: /^\/l\/$/,
    readTarget: createQueryReader('uddg'),
  },
  {
    name: 'Yahoo',
    hosts: 'r.search.yahoo.com',
    path: /\/RU=/,
    readTarget: createPathReader(/\/RU=([^/]+)/),
  },
];

const SOCIAL_RULES: WrapperRule[] = [
  {
    name: 'Facebook',
    hosts: 'facebook.com l.facebook.com lm.facebook.com m.facebook.com',
    path: /^\/l\.php$/,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'Messenger',
    hosts: 'l.messenger.com',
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
    name: 'Threads',
    hosts: 'l.threads.net l.threads.com',
    path: /^\/$/,
    readTarget: createQueryReader('u'),
  },
  { name: 'WhatsApp', hosts: 'l.wl.co', path: /^\/l$/, readTarget: createQueryReader('u') },
  {
    name: 'YouTube',
    hosts: 'youtube.com m.youtube.com',
    path: /^\/redirect$/,
    readTarget: createQueryReader('q'),
  },
  {
    name: 'TikTok',
    hosts: 'tiktok.com',
    path: /^\/link\/v2$/,
    readTarget: createQueryReader('target'),
  },
  {
    name: 'LinkedIn',
    hosts: 'linkedin.com',
    path: /^\/(?:redir\/redirect|safety\/go)\/?$/,
    readTarget: createQueryReader('url'),
  },
  { name: 'Reddit', hosts: 'out.reddit.com', path: /^\//, readTarget: createQueryReader('url') },
  {
    name: 'Bluesky',
    hosts: 'go.bsky.app',
    path: /^\/redirect$/,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'Tumblr',
    hosts: 't.umblr.com',
    path: /^\/redirect$/,
    readTarget: createQueryReader('z'),
  },
  { name: 'href.li', hosts: 'href.li', path: /^\/$/, readTarget: readWholeQuery },
  { name: 'Medium', hosts: 'medium.com', path: /^\/r\/?$/, readTarget: createQueryReader('url') },
  {
    name: 'Slack',
    hosts: 'slack-redir.net',
    path: /^\/link$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Steam',
    hosts: 'steamcommunity.com',
    path: /^\/linkfilter\/?$/,
    readTarget: createQueryReader('url', 'u'),
  },
  {
    name: 'SoundCloud',
    hosts: 'gate.sc exit.sc',
    path: /^\/$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'DeviantArt',
    hosts: 'deviantart.com',
    path: /^\/users\/outgoing$/,
    readTarget: readWholeQuery,
  },
  {
    name: 'Pocket',
    hosts: 'getpocket.com',
    path: /^\/redirect$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Evernote',
    hosts: 'evernote.com',
    path: /^\/OutboundRedirect\.action$/,
    readTarget: createQueryReader('dest'),
  },
  {
    name: 'VK',
    hosts: 'vk.com m.vk.com away.vk.com vk.ru',
    path: /^\/away(?:\.php)?$/,
    readTarget: createQueryReader('to'),
  },
  {
    name: 'pixiv',
    hosts: 'pixiv.net',
    path: /^\/jump\.php$/,
    readTarget: createQueryReader('url'),
  },
  { name: 'Zhihu', hosts: 'link.zhihu.com', path: /^\/$/, readTarget: createQueryReader('target') },
  {
    name: 'Juejin',
    hosts: 'link.juejin.cn',
    path: /^\/$/,
    readTarget: createQueryReader('target'),
  },
  { name: 'CSDN', hosts: 'link.csdn.net', path: /^\/$/, readTarget: createQueryReader('target') },
  {
    name: 'Douban',
    hosts: 'douban.com',
    path: /^\/link2\/?$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Weibo',
    hosts: 'weibo.cn',
    path: /^\/sinaurl$/,
    readTarget: createQueryReader('u', 'toasturl'),
  },
];

const MAIL_TRACKING_RULES: WrapperRule[] = [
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
    readTarget: createQueryReader('redirecturl'),
  },
  {
    name: 'WEB.DE',
    hosts: 'deref-web.de',
    path: /^\/mail\/client\//,
    readTarget: createQueryReader('redirecturl'),
  },
];

const AFFILIATE_RULES: WrapperRule[] = [
  {
    name: 'Awin',
    hosts: 'awin1.com',
    path: /^\/(?:cread|awclick)\.php$/,
    readTarget: createQueryReader('ued', 'p'),
  },
  { name: 'CJ', hosts: CJ_HOSTS, path: /^\/click-[\d-]+$/, readTarget: createQueryReader('url') },
  {
    name: 'Rakuten Advertising',
    hosts: 'click.linksynergy.com',
    path: /^\/(?:deeplink|link)$/,
    readTarget: createQueryReader('murl'),
  },
  {
    name: 'Rakuten',
    hosts: 'hb.afl.rakuten.co.jp',
    path: /^\/(?:hgc|ichiba)\//,
    readTarget: createQueryReader('pc'),
  },
  {
    name: 'Impact',
    hosts: '*.sjv.io *.pxf.io *.7eer.net *.evyy.net *.ojrq.net goto.target.com goto.walmart.com',
    path: /^\/c\/\d+\/\d+\/\d+$/,
    readTarget: createQueryReader('u'),
  },
  {
    name: 'Skimlinks',
    hosts: 'go.skimresources.com go.redirectingat.com',
    path: /^\/$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Sovrn',
    hosts: 'redirect.viglink.com',
    path: /^\/$/,
    readTarget: createQueryReader('u', 'out'),
  },
  {
    name: 'ShareASale',
    hosts: 'shareasale.com',
    path: /^\/r\.cfm$/,
    readTarget: createQueryReader('urllink'),
  },
  {
    name: 'Tradedoubler',
    hosts: 'clk.tradedoubler.com',
    path: /^\/click$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Webgains',
    hosts: 'track.webgains.com',
    path: /^\/click\.html$/,
    readTarget: createQueryReader('wgtarget'),
  },
  {
    name: 'AvantLink',
    hosts: 'avantlink.com',
    path: /^\/click\.php$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Admitad',
    hosts: 'ad.admitad.com alitems.com alitems.site',
    path: /^\/g\//,
    readTarget: createQueryReader('ulp'),
  },
  {
    name: 'Digidip',
    hosts: '*.digidip.net',
    path: /^\/visit$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'ValueCommerce',
    hosts: 'ck.jp.ap.valuecommerce.com',
    path: /^\/servlet\/referral$/,
    readTarget: createQueryReader('vc_url'),
  },
  {
    name: 'A8.net',
    hosts: 'px.a8.net',
    path: /^\/svt\/ejp$/,
    readTarget: createQueryReader('a8ejpredirect'),
  },
  {
    name: 'eBay',
    hosts: 'rover.ebay.com',
    path: /^\/rover\//,
    readTarget: createQueryReader('mpre', 'loc'),
  },
  {
    name: 'Geniuslink',
    hosts: 'buy.geni.us',
    path: /^\/Proxy\.ashx$/,
    readTarget: createQueryReader('gr_url'),
  },
];

export const WRAPPER_RULES: WrapperRule[] = [
  ...MAIL_SECURITY_RULES.map((rule): WrapperRule => ({ ...rule, isMailSecurity: true })),
  ...SEARCH_RULES,
  ...SOCIAL_RULES,
  ...MAIL_TRACKING_RULES,
  ...AFFILIATE_RULES,
];
