import type { MarkedToken, Token, Tokens } from 'marked';
import { View } from 'react-native';

import { Divider } from '../../../ui/Divider';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { URL_STYLE } from '../../../ui/typography';
import { UrlText } from '../../../ui/UrlText';
import { MarkdownInline } from './MarkdownInline';
import { narrowTokens } from './markdownTokens';

/** Renders marked's block tokens as native views. */
export function MarkdownBlocks({ tokens }: { tokens: Token[] }) {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {narrowTokens(tokens).map((token, index) => (
        <Block key={index} token={token} />
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }) {
  const styles = useStyles();
  switch (token.type) {
    case 'heading':
      return (
        <Text variant={token.depth <= 2 ? 'title' : 'label'} role="heading" style={styles.heading}>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text variant="bodyLarge">
          <MarkdownInline tokens={token.tokens ?? [token]} />
        </Text>
      );
    case 'list':
      return <List token={token} />;
    case 'table':
      return <Table token={token} />;
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <MarkdownBlocks tokens={token.tokens} />
        </View>
      );
    case 'code':
      return (
        <View style={styles.codeBlock}>
          {token.lang === 'url' ? (
            <UrlText variant="field" url={token.text} />
          ) : (
            <Text style={URL_STYLE}>{token.text}</Text>
          )}
        </View>
      );
    case 'hr':
      return <Divider />;
    case 'space':
    case 'def':
    case 'checkbox':
      return null;
    default:
      // Raw HTML stays text.
      return <Text variant="bodyLarge">{token.raw.trim()}</Text>;
  }
}

function List({ token }: { token: Tokens.List }) {
  const styles = useStyles();

  function getMarker({ task, checked }: Tokens.ListItem, index: number): string {
    if (task) return checked ? '✓' : '○';
    return token.ordered ? `${Number(token.start) + index}.` : '•';
  }

  return (
    <View role="list" style={styles.list}>
      {token.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.row}>
          <Text variant="bodyLarge" weight="semibold" color="primary" style={styles.marker}>
            {getMarker(item, index)}
          </Text>
          <View style={styles.cell}>
            <MarkdownBlocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function Table({ token }: { token: Tokens.Table }) {
  const styles = useStyles();
  return (
    <View>
      {[token.header, ...token.rows].map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.tableRow]}>
          {cells.map((cell, cellIndex) => (
            <Text key={cellIndex} weight={cell.header ? 'semibold' : 'regular'} style={styles.cell}>
              <MarkdownInline tokens={cell.tokens} />
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  blocks: { gap: SPACING.md },
  // Closer to the text that it introduces than to the text above.
  heading: { marginTop: 10, marginBottom: -6 },
  quote: { paddingStart: SPACING.lg, borderStartWidth: 3, borderColor: colors.primary },
  codeBlock: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: 18, textAlign: 'center' },
  cell: { flex: 1 },
  tableRow: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderColor: colors.divider },
}));
