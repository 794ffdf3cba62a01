import { isWebUrl, parseUrl, type ParsedUrl } from '../../url';
import { decodePercentEscapes } from '../decodePercentEscapes';
import { formatSiteText } from '../formatSiteText';

type KnownApp = { name: string; schemes: string[]; androidPackage?: string };

const KNOWN_APPS: KnownApp[] = [
  { name: 'Alipay', schemes: ['alipay', 'alipays'], androidPackage: 'com.eg.android.AlipayGphone' },
  { name: 'App Store', schemes: ['itms', 'itms-apps', 'itms-appss'] },
  { name: 'Calendar', schemes: ['webcal'] },
  {
    name: 'Chrome',
    schemes: ['googlechrome', 'googlechromes'],
    androidPackage: 'com.android.chrome',
  },
  { name: 'Discord', schemes: ['discord'], androidPackage: 'com.discord' },
  { name: 'Facebook', schemes: ['fb'], androidPackage: 'com.facebook.katana' },
  { name: 'FaceTime', schemes: ['facetime', 'facetime-audio'] },
  {
    name: 'Google Maps',
    schemes: ['comgooglemaps'],
    androidPackage: 'com.google.android.apps.maps',
  },
  { name: 'Google Play', schemes: ['market'], androidPackage: 'com.android.vending' },
  { name: 'Instagram', schemes: ['instagram'], androidPackage: 'com.instagram.android' },
  { name: 'iPhone installer', schemes: ['itms-services'] },
  { name: 'KakaoTalk', schemes: ['kakaotalk'], androidPackage: 'com.kakao.talk' },
  { name: 'LINE', schemes: ['line'], androidPackage: 'jp.naver.line.android' },
  { name: 'Mail', schemes: ['mailto'] },
  { name: 'Maps', schemes: ['geo', 'maps'] },
  { name: 'Messages', schemes: ['mms', 'sms', 'smsto'] },
  { name: 'Messenger', schemes: ['fb-messenger'], androidPackage: 'com.facebook.orca' },
  { name: 'Microsoft Teams', schemes: ['msteams'], androidPackage: 'com.microsoft.teams' },
  { name: 'Phone', schemes: ['tel', 'telprompt'] },
  { name: 'Signal', schemes: ['sgnl'], androidPackage: 'org.thoughtcrime.securesms' },
  { name: 'Slack', schemes: ['slack'], androidPackage: 'com.Slack' },
  { name: 'Snapchat', schemes: ['snapchat'], androidPackage: 'com.snapchat.android' },
  { name: 'Spotify', schemes: ['spotify'], androidPackage: 'com.spotify.music' },
  { name: 'Telegram', schemes: ['tg'], androidPackage: 'org.telegram.messenger' },
  { name: 'Viber', schemes: ['viber'], androidPackage: 'com.viber.voip' },
  { name: 'WeChat', schemes: ['weixin'], androidPackage: 'com.tencent.mm' },
  { name: 'WhatsApp', schemes: ['whatsapp'], androidPackage: 'com.whatsapp' },
  { name: 'X', schemes: ['twitter'], androidPackage: 'com.twitter.android' },
  {
    name: 'YouTube',
    schemes: ['vnd.youtube', 'youtube'],
    androidPackage: 'com.google.android.youtube',
  },
  { name: 'Zoom', schemes: ['zoommtg', 'zoomus'], androidPackage: 'us.zoom.videomeetings' },
];

/**
 * Names the app that a non-web `url` addresses. An unknown app is named by its Android package or
 * its scheme. `fallbackUrl` is the http(s) page that an `intent:` URL offers in place of the app.
 */
export function describeAppLink(url: ParsedUrl): { appName: string; fallbackUrl: string | null } {
  const fields =
    url.protocol === 'intent:' ? parseIntentFields(url.hash) : new Map<string, string>();
  const scheme = fields.get('scheme') ?? url.protocol.slice(0, -1);
  const fallbackUrl = parseUrl(fields.get('S.browser_fallback_url') ?? '');
  return {
    appName: getAppName(scheme, fields.get('package')),
    fallbackUrl: fallbackUrl && isWebUrl(fallbackUrl) ? fallbackUrl.href : null,
  };
}

/** Parses "#Intent;package=com.example;scheme=example;end". As on Android, the last value wins. */
function parseIntentFields(fragment: string): Map<string, string> {
  const fields = new Map<string, string>();
  for (const field of fragment.split(';')) {
    const [, name, value] = /^([^=]+)=(.+)$/.exec(field) ?? [];
    if (name && value) fields.set(name, decodePercentEscapes(value));
  }
  return fields;
}

function getAppName(scheme: string, packageName: string | undefined): string {
  // Any app can claim a scheme, so a package, if present, decides which app opens.
  const knownApp = KNOWN_APPS.find(({ schemes, androidPackage }) =>
    packageName ? androidPackage === packageName : schemes.includes(scheme),
  );
  return knownApp?.name ?? (formatSiteText(packageName ?? scheme) || 'unnamed');
}
