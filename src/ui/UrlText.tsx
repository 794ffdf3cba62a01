import { I18nManager, StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { shortenFromFront, splitUrlForDisplay } from './splitUrlForDisplay';
import { Text, type TextProps, TextSpan } from './Text';
import { URL_STYLE } from './typography';

const ZERO_WIDTH_SPACE = '\u200b';
const MAX_ONE_LINE_HOST_LENGTH = 20;
const MAX_HOST_PREFIX_LENGTH = 32;
const MAX_LINE_PREFIX_LENGTH = 16;
/** More than fits on one line of any phone; it spares measuring a path of 4,000 characters. */
const MAX_LINE_SUFFIX_LENGTH = 120;

type UrlTextProps = Pick<TextProps, 'variant' | 'selectable'> & { url: string };

/** The whole URL with its registrable domain in bold, as runs for an enclosing `Text`. */
export function UrlSpans({ url }: { url: string }) {
  const { scheme, prefix, domain, suffix } = splitUrlForDisplay(url);
  return (
    <TextSpan style={URL_STYLE}>
      {scheme === 'http://' ? (
        <TextSpan color="danger" weight="semibold">
          {scheme}
        </TextSpan>
      ) : (
        scheme
      )}
      {prefix}
      <TextSpan color="textPrimary" weight="bold">
        {domain}
      </TextSpan>
      {suffix}
    </TextSpan>
  );
}

/** The whole URL, on as many lines as it needs. */
export function UrlText({ url, ...textProps }: UrlTextProps) {
  return (
    <Text {...textProps} color="textSecondary" style={[URL_STYLE, styles.wrapping]}>
      <UrlSpans url={url} />
    </Text>
  );
}

/** The host alone. Long subdomains are shortened from the front, and the domain wraps. */
export function HostText({ url, ...textProps }: UrlTextProps) {
  const { prefix, domain } = splitUrlForDisplay(url);
  const subdomains = prefix.slice(prefix.lastIndexOf('@') + 1);
  // A host that wraps should break before its domain, not inside it.
  const canWrap = subdomains !== '' && subdomains.length + domain.length > MAX_ONE_LINE_HOST_LENGTH;
  return (
    <Text {...textProps} color="textSecondary" style={[URL_STYLE, styles.wrapping]}>
      {shortenFromFront(subdomains, MAX_HOST_PREFIX_LENGTH)}
      {canWrap && ZERO_WIDTH_SPACE}
      <TextSpan color="textPrimary" weight="bold">
        {domain}
      </TextSpan>
    </Text>
  );
}

/** The URL without its scheme on one line. The path and subdomains shrink; the domain never does. */
export function UrlLine({
  url,
  variant,
  domainColor = 'textPrimary',
}: UrlTextProps & { domainColor?: ColorName }) {
  const { prefix, domain, suffix } = splitUrlForDisplay(url);
  const secondaryProps = { variant, color: 'textSecondary', numberOfLines: 1 } as const;
  return (
    <View style={styles.line}>
      <Text {...secondaryProps} ellipsizeMode="head" style={[URL_STYLE, styles.prefix]}>
        {shortenFromFront(prefix, MAX_LINE_PREFIX_LENGTH)}
      </Text>
      <Text variant={variant} color={domainColor} weight="bold" style={[URL_STYLE, styles.domain]}>
        {domain}
      </Text>
      <Text {...secondaryProps} style={[URL_STYLE, styles.suffix]}>
        {suffix === '/' ? '' : suffix.slice(0, MAX_LINE_SUFFIX_LENGTH)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1 },
  // A URL reads left to right even when the system mirrors rows.
  line: { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' },
  prefix: { flexShrink: 1 },
  domain: { flexShrink: 0, maxWidth: '100%' },
  suffix: { flex: 1 },
});
