import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../ui/Divider';
import { Icon } from '../../../ui/Icon';
import { IconText } from '../../../ui/IconText';
import { SwipeToDelete } from '../../../ui/SwipeToDelete';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { getTitle, QR_TYPE_NAMES } from '../content/describeQrCode';
import type { QrCode } from '../qrCode';
import { QR_TYPE_ICONS } from '../typeIcons';
import { useDeleteCode } from '../useDeleteCode';
import { QrThumbnail, THUMBNAIL_SIZE } from './QrThumbnail';

const THUMBNAIL_GAP = 14;

type QrCodeRowProps = { code: QrCode; lastUsedDay: string; isFirst: boolean; isLast: boolean };

/** The rows of a virtualised list have no common card, so the outer two draw its corners. */
export const QrCodeRow = memo(function QrCodeRow({
  code,
  lastUsedDay,
  isFirst,
  isLast,
}: QrCodeRowProps) {
  const styles = useStyles();
  const deleteCode = useDeleteCode();
  const title = getTitle(code);
  const typeName = QR_TYPE_NAMES[code.type];

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider inset={SPACING.md + THUMBNAIL_SIZE + THUMBNAIL_GAP} />}
      <SwipeToDelete
        accessibilityLabel={`${title}, ${typeName}, ${lastUsedDay}`}
        onPress={() => router.navigate(`/codes/${code.id}`)}
        onDelete={() => deleteCode(code.id)}
      >
        <View style={styles.row}>
          <QrThumbnail payload={code} />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={1}>
              {title}
            </Text>
            <IconText
              icon={QR_TYPE_ICONS[code.type]}
              iconSize={13}
              gap={5}
              variant="footnote"
              color="textSecondary"
            >
              {`${typeName} · ${lastUsedDay}`}
            </IconText>
          </View>
          <Icon icon={ChevronRight} color="outline" size={18} />
        </View>
      </SwipeToDelete>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: THUMBNAIL_GAP, padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
}));
