import Pointer from 'lucide-react-native/icons/pointer';
import { useWindowDimensions, View } from 'react-native';

import { IconText } from '../../../ui/IconText';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { QrSymbol } from '../symbol/QrSymbol';

const MAX_SYMBOL_SIZE = 268;
/** Keeps the tile's rounded corners outside the quiet zone. */
const TILE_PADDING = 6;
const SYMBOL_MARGIN = SPACING.lg + SPACING.xxl + TILE_PADDING;

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Save or share' }];

type QrPreviewProps = { content: string; onLongPress: () => void };

export function QrPreview({ content, onLongPress }: QrPreviewProps) {
  const styles = useStyles();
  const availableWidth = Math.floor(useWindowDimensions().width) - 2 * SYMBOL_MARGIN;
  return (
    <View style={styles.card}>
      <Touchable
        accessibilityLabel="QR code"
        accessibilityHint="Opens options to save or share the image."
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onLongPress}
        onLongPress={onLongPress}
        style={styles.tile}
      >
        <QrSymbol content={content} size={Math.min(MAX_SYMBOL_SIZE, availableWidth)} hasQuietZone />
      </Touchable>
      <IconText icon={Pointer} variant="footnote" weight="semibold" color="onHeader" aria-hidden>
        Press and hold to save or share
      </IconText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    alignItems: 'center',
    gap: 14,
    paddingTop: 28,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.header,
  },
  tile: {
    padding: TILE_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.qrBackground,
  },
}));
