import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ConfirmationDialog } from '../../../ui/ConfirmationDialog';
import { EmptyState } from '../../../ui/EmptyState';
import { formatCount } from '../../../ui/format';
import { IconText } from '../../../ui/IconText';
import { EmptyChecksIllustration } from '../../../ui/illustrations/EmptyChecksIllustration';
import { SectionHeader } from '../../../ui/SectionHeader';
import { TextButton } from '../../../ui/TextButton';
import { SPACING } from '../../../ui/tokens';
import { useCurrentTime } from '../../shell/useCurrentTime';
import { useHistoryStore, useToastStore } from '../../stores';
import { LinkCheckRow } from './LinkCheckRow';

export function RecentChecks() {
  const checks = useHistoryStore((state) => state.checks);
  const deleteAllChecks = useHistoryStore((state) => state.deleteAllChecks);
  const showError = useToastStore((state) => state.showError);
  const now = useCurrentTime();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);

  function clearHistory() {
    closeDialog();
    deleteAllChecks().catch(() => showError('Couldn’t clear your checks. Try again.'));
  }

  return (
    <>
      {checks.length === 0 ? (
        <NoChecks />
      ) : (
        <>
          <SectionHeader
            title="Recent checks"
            action={<TextButton label="Clear all" onPress={() => setIsDialogVisible(true)} />}
          />
          <Card variant="list">
            {checks.map((check, index) => (
              <LinkCheckRow key={check.id} check={check} now={now} hasDivider={index > 0} />
            ))}
          </Card>
        </>
      )}
      <ConfirmationDialog
        isVisible={isDialogVisible}
        onRequestClose={closeDialog}
        icon={Trash}
        title="Clear all checks?"
        message={`This removes your ${formatCount(checks.length, 'recent check')} from this device.`}
      >
        <Button variant="danger" label="Clear all" onPress={clearHistory} />
        <Button variant="neutral" label="Cancel" onPress={closeDialog} />
      </ConfirmationDialog>
    </>
  );
}

function NoChecks() {
  return (
    <>
      <EmptyState
        illustration={<EmptyChecksIllustration />}
        title="No checks yet."
        message="Paste a link to see where it really goes."
      />
      <IconText
        icon={Smartphone}
        iconSize={14}
        variant="footnote"
        color="textSecondary"
        style={styles.note}
      >
        Checks are made from this device.
      </IconText>
    </>
  );
}

const styles = StyleSheet.create({ note: { alignSelf: 'center', marginBottom: SPACING.xs } });
