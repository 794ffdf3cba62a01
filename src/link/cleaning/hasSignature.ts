import type { QueryPair } from '../rawUrl';

/** Keys that hold a signature whatever else the query contains. */
const SIGNATURE_KEYS = new Set([
  'x-amz-signature', // Amazon S3 and compatible stores
  'x-goog-signature', // Google Cloud Storage
  'x-oss-signature', // Alibaba Cloud OSS
  'q-signature', // Tencent Cloud COS
  'x-signature', // TikTok's CDN
  'signature', // CloudFront, Google Cloud CDN, S3 version 2, Laravel
  'oauth_signature', // OAuth 1.0
  'hmac', // Shopify
  '__token__', // Akamai
  'hdnts', // Akamai
  'hdnea', // Akamai
]);

/** Short keys that hold a signature only beside one of the listed keys. */
const COMPANION_KEYS_BY_SIGNATURE_KEY = new Map([
  ['sig', ['sv', 'se', 'exp', 'expire', 'expires']], // Azure SAS, Cloudflare Images, YouTube media
  ['hm', ['ex']], // Discord attachments
  ['oh', ['oe']], // Facebook's and Instagram's CDN
  ['md5', ['expires']], // nginx secure_link
]);

/** Returns true if the query is signed, so that the server may reject any change to the URL. */
export function hasSignature(pairs: QueryPair[]): boolean {
  const keys = new Set(pairs.map((pair) => pair.key));
  for (const key of keys) {
    if (SIGNATURE_KEYS.has(key)) return true;
    if (COMPANION_KEYS_BY_SIGNATURE_KEY.get(key)?.some((companion) => keys.has(companion))) {
      return true;
    }
  }
  return false;
}
