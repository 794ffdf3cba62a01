import { AMP_VIEWER_FRAGMENT, readAmpCacheTarget, readAmpViewerTarget } from '../amp';
import { GOOGLE_HOSTS } from '../../tables/googleHosts';
import { prefixHosts } from '../../tables/wordList';
import {
  createBase64QueryReader,
  createPathReader,
  createQueryReader,
  readGoogleTarget,
} from '../targetReaders';
import type { WrapperRule } from './types';

const GOOGLE_REDIRECT_HOSTS = ['', 'images.', 'maps.', 'cse.']
  .map((prefix) => prefixHosts(prefix, GOOGLE_HOSTS))
  .join(' ');

/** Search results, search advertisements and AMP copies. */
export const SEARCH_WRAPPERS: WrapperRule[] = [
  { name: 'Google', hosts: GOOGLE_REDIRECT_HOSTS, path: /^\/url$/, readTarget: readGoogleTarget },
  {
    name: 'Google AMP',
    hosts: GOOGLE_HOSTS,
    path: /^\/amp\//,
    readTarget: readAmpViewerTarget,
    ownFragment: AMP_VIEWER_FRAGMENT,
  },
  {
    name: 'AMP cache',
    hosts: '*.cdn.ampproject.org *.bing-amp.com',
    path: /^\/[cvi]\//,
    readTarget: readAmpCacheTarget,
    ownFragment: AMP_VIEWER_FRAGMENT,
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
  {
    name: 'AOL',
    hosts: 'search.aol.com',
    path: /^\/click\//,
    readTarget: createPathReader(/\/RU=([^/]+)/),
  },
  {
    name: 'Google Ads',
    hosts: 'googleadservices.com',
    path: /^\/pagead\/aclk$/,
    readTarget: createQueryReader('adurl'),
  },
  {
    name: 'Google Ads',
    hosts: 'adclick.g.doubleclick.net googleads.g.doubleclick.net',
    path: /^\/(?:aclk|pcs\/click)$/,
    readTarget: createQueryReader('adurl'),
  },
  {
    name: 'Google Ads',
    hosts: 'clickserve.dartsearch.net',
    path: /^\/link\/click$/,
    readTarget: createQueryReader('ds_dest_url'),
  },
];
