import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { getPassword, getTitle } from '../content/describeQrCode';
import type { QrCode } from '../qrCode';
import type { ExportAction } from './useExportImage';

const ICON_TILE_SIZE = 40;
const ICON_GAP = 14;

type ExportSheetProps = {
  code: QrCode;
  isVisible: boolean;
  onRequestClose: () => void;
  /** Called after the sheet has left the screen, when iOS can present a system sheet. */
  onSelect: (action: ExportAction) => void;
};

export function ExportSheet({ code, isVisible, onRequestClose, onSelect }: ExportSheetProps) {
  const styles = useStyles();
  const selectedAction = useRef<ExportAction | null>(null);

  function closeSheet(action: ExportAction | null) {
    selectedAction.current = action;
    onRequestClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onRequestClose={() => closeSheet(null)}
      onClosed={() => selectedAction.current && onSelect(selectedAction.current)}
      footer={<Button variant="neutral" label="Cancel" onPress={() => closeSheet(null)} />}
    >
      <Text variant="title" role="heading" numberOfLines={2}>
        {getTitle(code)}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {getPassword(code) === null
          ? 'A sharp image, ready to print or send.'
          : 'Anyone with this image can read the password.'}
      </Text>
      <ActionRow icon={Download} label="Save image" onPress={() => closeSheet('save')} />
      <Divider inset={ICON_TILE_SIZE + ICON_GAP} />
      <ActionRow icon={Share} label="Share image" onPress={() => closeSheet('share')} />
    </BottomSheet>
  );
}

type ActionRowProps = { icon: LucideIcon; label: string; onPress: () => void };

function ActionRow({ icon, label, onPress }: ActionRowProps) {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.row}>
      <View style={styles.iconTile}>
        <Icon icon={icon} color="primary" />
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  message: { marginTop: SPACING.xs, marginBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP, paddingVertical: 10 },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
}));
