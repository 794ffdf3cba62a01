import { createPathSuffixReader, createQueryReader, readShareASaleTarget } from '../targetReaders';
import type { WrapperRule } from './types';

const CJ_HOSTS = 'anrdoezrs.net dpbolvw.net jdoqocy.com kqzyfj.com qksrv.net tkqlhce.com';

/** Deep links of affiliate networks. */
export const AFFILIATE_WRAPPERS: WrapperRule[] = [
  {
    name: 'Awin',
    hosts: 'awin1.com',
    path: /^\/(?:cread|awclick)\.php$/,
    readTarget: createQueryReader('ued', 'p'),
  },
  {
    name: 'CJ',
    hosts: CJ_HOSTS,
    path: /^\/click-[\d-]+\/?$/,
    readTarget: createQueryReader('url'),
  },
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
    readTarget: readShareASaleTarget,
  },
  {
    name: 'Tradedoubler',
    hosts: '*.tradedoubler.com',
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
    hosts: 'buy.geni.us target.georiot.com',
    path: /^\/Proxy\.ashx$/,
    readTarget: createQueryReader('GR_URL'),
  },
  {
    name: 'CJ',
    hosts: CJ_HOSTS,
    path: /^\/links\/\d+\/type\/dlg\//,
    readTarget: createPathSuffixReader(/^\/links\/\d+\/type\/dlg\/(?:sid\/[^/]*\/)?/),
  },
  {
    name: 'Partnerize',
    hosts: '*.prf.hn',
    path: /^\/click\//,
    readTarget: createPathSuffixReader(/\/destination:/),
  },
  { name: 'Impact', hosts: 'ojrq.net', path: /^\/p\/$/, readTarget: createQueryReader('return') },
  {
    name: 'Pepperjam',
    hosts: 'gopjn.com pjatr.com pjtra.com pntra.com pntrac.com pntrs.com',
    path: /^\/t\/[\w-]+$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Commission Factory',
    hosts: 't.cfjump.com',
    path: /^\/\d+\/t\/\d+$/,
    readTarget: createQueryReader('Url'),
  },
  {
    name: 'Connexity',
    hosts: 'rd.connexity.net rd.bizrate.com',
    path: /^\/rd$/,
    readTarget: createQueryReader('t'),
  },
  {
    name: 'Effiliation',
    hosts: 'track.effiliation.com',
    path: /^\/servlet\/effi\.redir$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'Adtraction',
    hosts: 'track.adtraction.com',
    path: /^\/t\/t$/,
    readTarget: createQueryReader('url'),
  },
  {
    name: 'FlexOffers',
    hosts: 'track.flexlinkspro.com',
    path: /^\/[ag]\.ashx$/,
    readTarget: createQueryReader('url', 'URL'),
  },
];
