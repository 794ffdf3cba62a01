import Lock from 'lucide-react-native/icons/lock';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';
import { useSettingsStore } from '../../stores';
import { getPassword } from '../content/describeQrCode';
import { countUtf8Bytes } from '../content/textLimits';
import type { QrPayload } from '../qrCode';
import { QrSymbol } from '../symbol/QrSymbol';

export const THUMBNAIL_SIZE = 56;
const SYMBOL_SIZE = 44;

/**
 * The capacity of version 13. A larger symbol has modules of under 2 px at this size, so it looks
 * like a grey square, and encoding it takes long enough to stall scrolling.
 */
const MAX_DRAWN_BYTE_COUNT = 331;

export function QrThumbnail({ payload }: { payload: QrPayload }) {
  const styles = useStyles();
  const maskPasswords = useSettingsStore((state) => state.maskPasswords);
  const isMasked = maskPasswords && getPassword(payload) !== null;

  if (isMasked || countUtf8Bytes(payload.content) > MAX_DRAWN_BYTE_COUNT) {
    return (
      <View style={[styles.tile, styles.iconTile]}>
        <Icon icon={isMasked ? Lock : QrCodeIcon} color="primary" size={24} />
      </View>
    );
  }
  return (
    <View style={[styles.tile, styles.symbolTile]}>
      <QrSymbol content={payload.content} size={SYMBOL_SIZE} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
  },
  iconTile: { backgroundColor: colors.primaryContainer },
  symbolTile: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.qrBackground },
}));
