import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { useServices } from '../../../services';
import { ActionBar } from '../../../ui/ActionBar';
import { Button } from '../../../ui/Button';
import { formatShortDate } from '../../../ui/format';
import { KEYBOARD_SCROLL_PROPS, Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import type { QrCode } from '../qrCode';
import { PngSource } from '../symbol/PngSource';
import { ContentCard } from './ContentCard';
import { DetailTopBar } from './DetailTopBar';
import { ExportSheet } from './ExportSheet';
import { GenerateAgainButton } from './GenerateAgainButton';
import { LabelField } from './LabelField';
import { QrPreview } from './QrPreview';
import { useExportImage } from './useExportImage';

type QrDetailProps = { code: QrCode; onChange: (code: QrCode) => void };

export function QrDetail({ code, onChange }: QrDetailProps) {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const { pngSourceRef, isExporting, exportImage } = useExportImage(code.type);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    playHaptic('medium');
    setIsSheetVisible(true);
  }

  return (
    <Screen>
      <PngSource ref={pngSourceRef} content={code.content} />
      <View style={styles.opaqueLayer}>
        <DetailTopBar code={code} />
        <ScrollView {...KEYBOARD_SCROLL_PROPS} contentContainerStyle={styles.content}>
          <QrPreview content={code.content} onLongPress={openSheet} />
          <LabelField code={code} onSaved={onChange} />
          <ContentCard payload={code} />
          <Text variant="footnote" color="textSecondary" style={styles.note}>
            Created {formatShortDate(code.createdAt)} · Stored on this device
          </Text>
        </ScrollView>
        <ActionBar>
          <GenerateAgainButton payload={code} />
          <Button
            label="Share"
            icon={Share}
            isBusy={isExporting}
            onPress={() => exportImage('share')}
          />
        </ActionBar>
      </View>
      <ExportSheet
        code={code}
        isVisible={isSheetVisible}
        onRequestClose={() => setIsSheetVisible(false)}
        onSelect={exportImage}
      />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  opaqueLayer: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  note: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
}));
