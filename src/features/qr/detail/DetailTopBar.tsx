import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { SIZE, SPACING } from '../../../ui/tokens';
import { navigateBack } from '../../../ui/navigation';
import { BackButton, TopBar } from '../../../ui/TopBar';
import { QR_TYPE_NAMES } from '../content/describeQrCode';
import type { QrCode } from '../qrCode';
import { useDeleteCode } from '../useDeleteCode';

/** The width of the Delete button at the default text size, which centres the title. */
const SIDE_WIDTH = 82;

export function DetailTopBar({ code }: { code: QrCode }) {
  const deleteCode = useDeleteCode();
  // A double tap would otherwise go back two screens.
  const isDeleting = useRef(false);

  async function deleteAndGoBack() {
    if (isDeleting.current) return;
    isDeleting.current = true;
    if (await deleteCode(code.id)) navigateBack();
    else isDeleting.current = false;
  }

  return (
    <TopBar>
      <View style={styles.start}>
        <BackButton />
      </View>
      <Text variant="label" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
        {QR_TYPE_NAMES[code.type]} code
      </Text>
      <TextButton
        label="Delete"
        icon={Trash}
        color="danger"
        onPress={deleteAndGoBack}
        style={styles.deleteButton}
      />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  // With large text, this spacer shrinks before the title does.
  start: {
    width: SIDE_WIDTH,
    minWidth: SIZE.touchTarget,
    flexShrink: 100,
    alignItems: 'flex-start',
  },
  title: { flexShrink: 1, textAlign: 'center' },
  deleteButton: { paddingHorizontal: SPACING.sm },
});
