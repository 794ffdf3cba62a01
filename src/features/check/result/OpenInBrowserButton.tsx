import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LinkCheck, SafetyLevel } from '../../../link/types';
import { useServices } from '../../../services';
import { Button, type ButtonVariant } from '../../../ui/Button';
import { ConfirmationDialog } from '../../../ui/ConfirmationDialog';
import { Icon } from '../../../ui/Icon';
import { SPACING } from '../../../ui/tokens';
import { HostText } from '../../../ui/UrlText';
import { useToastStore } from '../../stores';
import { describeDangers } from './describeDangers';

const BUTTON_VARIANTS: Record<SafetyLevel, ButtonVariant> = {
  ok: 'primary',
  caution: 'outline',
  danger: 'dangerOutline',
};

export function OpenInBrowserButton({ url, check }: { url: string; check: LinkCheck }) {
  const services = useServices();
  const showError = useToastStore((state) => state.showError);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);

  function openInBrowser() {
    closeDialog();
    services.openUrl(url).catch(() => showError('Couldn’t open your browser.'));
  }

  return (
    <>
      <Button
        variant={BUTTON_VARIANTS[check.safetyLevel]}
        label="Open in browser"
        onPress={check.safetyLevel === 'danger' ? () => setIsDialogVisible(true) : openInBrowser}
      />
      <ConfirmationDialog
        isVisible={isDialogVisible}
        onRequestClose={closeDialog}
        icon={OctagonX}
        title="Open it anyway?"
        message={describeDangers(check.warnings)}
        details={
          <View style={styles.destination}>
            <Icon icon={url.startsWith('https:') ? Lock : LockOpen} color="danger" size={18} />
            <HostText url={url} />
          </View>
        }
      >
        <Button label="Don’t open" onPress={closeDialog} />
        <Button variant="dangerOutline" label="Open anyway" onPress={openInBrowser} />
      </ConfirmationDialog>
    </>
  );
}

const styles = StyleSheet.create({
  destination: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
