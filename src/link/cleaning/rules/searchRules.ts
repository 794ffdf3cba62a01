import { GOOGLE_HOSTS } from '../../tables/googleHosts';
import type { SiteRule } from './types';

const GOOGLE_MAPS_HOSTS = `${GOOGLE_HOSTS} maps.google.com`;

/** Search engines and maps. The search terms, filters, language and page are never listed. */
export const SEARCH_RULES: SiteRule[] = [
  {
    hosts: GOOGLE_HOSTS,
    path: /^\/(?:search|webhp|imghp|imgres)?$/,
    keys: `ved ei sei sa usg oq aqs gs_* sxsrf sca_esv sca_upv sclient sourceid source client
      rlz ie=UTF-8 oe=UTF-8 iflsig uact biw bih dpr fbs gws_rd cad rct esrc bav bvm pbx`,
  },
  {
    hosts: GOOGLE_MAPS_HOSTS,
    path: /^\/(?:maps(?:\/|$)|$)/,
    keys: 'entry g_ep g_st skid coh shorturl ved sa',
  },
  { hosts: 'maps.app.goo.gl', keys: 'g_st' },
  {
    hosts: '*.bing.com',
    path: /\/search$/,
    keys: 'cvid form sp sc sk qs pq ghsh ghacc ghpl ghc lq pc refig gs_lcrp',
  },
  { hosts: 'duckduckgo.com', keys: 't atb' },
  { hosts: 'search.brave.com', keys: 'source' },
  { hosts: '*.ecosia.org', keys: 'addon tt' },
  { hosts: '*.search.yahoo.com search.yahoo.co.jp', keys: 'fr fr2 aq oq' },
  {
    hosts: 'yandex.ru yandex.com yandex.com.tr ya.ru',
    path: /^\/search\//,
    keys: 'clid lr msid search_source suggest_reqid src',
  },
  {
    hosts: 'baidu.com m.baidu.com',
    path: /^\/s$/,
    keys: 'rsv_* rqlang oq inputT prefixsug rsp f fenlei sa usm',
  },
  { hosts: '*.search.naver.com', keys: 'sm tqi oquery ackey acq acr qdt fbm' },
  { hosts: 'search.daum.net', keys: 'DA nil_suggest' },
];
