import { decodeHTMLStrict } from 'entities/decode';
import Route from 'lucide-react-native/icons/route';
import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isWebUrl, parseUrl } from '../../../link/url';
import { Icon } from '../../../ui/Icon';
import { splitUrlForDisplay } from '../../../ui/splitUrlForDisplay';
import { TextSpan } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { URL_STYLE } from '../../../ui/typography';
import { usePrefillCheck } from '../../check/usePrefillCheck';
import { narrowTokens } from './markdownTokens';

/** Renders inline tokens as runs for an enclosing `Text`. */
export function MarkdownInline({ tokens }: { tokens: Token[] }) {
  return narrowTokens(tokens).map((token, index) => <InlineToken key={index} token={token} />);
}

function InlineToken({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  const children = 'tokens' in token && token.tokens && <MarkdownInline tokens={token.tokens} />;
  switch (token.type) {
    case 'text':
      // A single newline in the source is a space.
      return children || decodeHTMLStrict(token.text).replace(/ *\n */g, ' ');
    case 'strong':
      return <TextSpan weight="bold">{children}</TextSpan>;
    case 'em':
      // The app has no italic font, and iOS does not synthesise one.
      return <TextSpan weight="semibold">{children}</TextSpan>;
    case 'del':
      return <TextSpan style={styles.deleted}>{children}</TextSpan>;
    case 'codespan':
      return <TextSpan style={[URL_STYLE, styles.code]}>{token.text}</TextSpan>;
    case 'link':
      return <Link token={token} />;
    case 'image':
      // Loading it would tell another server that this phone is reading the post.
      return token.text && <TextSpan color="textSecondary">[Image: {children}]</TextSpan>;
    case 'br':
      return '\n';
    case 'escape':
      return token.text;
    default:
      // Raw HTML stays text.
      return token.raw;
  }
}

/** A web link opens the checker, prefilled. Any other link is plain text. */
function Link({ token }: { token: Tokens.Link }) {
  const styles = useStyles();
  const prefillCheck = usePrefillCheck();
  const url = parseUrl(decodeHTMLStrict(token.href));
  if (!url || !isWebUrl(url)) return <MarkdownInline tokens={token.tokens} />;

  const isLabelTheAddress = [token.text, `${url.protocol}//${token.text}`].includes(token.href);
  const { scheme, prefix, domain, suffix } = splitUrlForDisplay(token.text);
  return (
    <TextSpan
      role="link"
      accessibilityHint="Opens in the link checker"
      color="primary"
      onPress={() => prefillCheck(url.href)}
    >
      {isLabelTheAddress ? (
        <TextSpan style={[URL_STYLE, styles.underlined]}>
          {scheme + prefix}
          <TextSpan weight="bold">{domain}</TextSpan>
          {suffix}
        </TextSpan>
      ) : (
        <TextSpan style={styles.underlined}>
          <MarkdownInline tokens={token.tokens} />
        </TextSpan>
      )}
      {'\u00a0'}
      <View style={styles.linkIcon}>
        <Icon icon={Route} color="primary" size={17} />
      </View>
    </TextSpan>
  );
}

const useStyles = createStylesHook((colors) => ({
  deleted: { textDecorationLine: 'line-through' },
  underlined: { textDecorationLine: 'underline' },
  code: { backgroundColor: colors.surfaceVariant },
  // An inline view sits on the baseline; this centres the icon on the text.
  linkIcon: { transform: [{ translateY: 3 }] },
}));
