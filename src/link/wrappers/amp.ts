import { decodeAsciiEscapes, joinQuery, splitQuery, type RawUrl } from '../rawUrl';

const AMP_PATH_PATTERN = /^\/\w+\/(s\/)?([^/]+\.[^/]+(?:\/.*)?)$/;
const AMP_CACHE_KEYS = new Set(['amp_gsa', 'amp_js_v', 'amp_r', 'usqp']);

/** The viewer keeps its state in the fragment as pairs, as in `#amp_tf=…&aoh=…`. */
export const AMP_VIEWER_FRAGMENT = /[#&](?:amp_tf|ampshare|aoh|origin)=/;

/** Reads `/amp/s/example.org/a`, where "s/" means https. The viewer percent-encodes the target. */
export function readAmpViewerTarget(url: RawUrl): string | null {
  const target = getAmpPathTarget(url.path);
  if (target === null) return null;
  const decodedTarget = decodeAsciiEscapes(target);
  return decodedTarget.includes('?') ? decodedTarget : decodedTarget + url.search;
}

/** Reads `/c/s/example.org/a?b`. The cache adds parameters of its own to the target's query. */
export function readAmpCacheTarget(url: RawUrl): string | null {
  const target = getAmpPathTarget(url.path);
  const targetPairs = splitQuery(url.search).filter((pair) => !AMP_CACHE_KEYS.has(pair.key));
  return target === null ? null : target + joinQuery(targetPairs);
}

function getAmpPathTarget(path: string): string | null {
  const match = AMP_PATH_PATTERN.exec(path);
  return match && `${match[1] ? 'https' : 'http'}://${match[2]}`;
}
