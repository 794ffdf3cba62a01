import BookOpen from 'lucide-react-native/icons/book-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { formatNumber } from '../../ui/format';
import { IconText } from '../../ui/IconText';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAppData, useToastStore } from '../stores';
import { countLocalRecords, deleteAllLocalData, type RecordCounts } from './localData';

const RECORD_KINDS = [
  { countName: 'checkCount', label: 'Recent checks', icon: Route },
  { countName: 'qrCodeCount', label: 'QR codes', icon: QrCode },
  { countName: 'postCount', label: 'Saved posts', icon: BookOpen },
] as const;

export function DeleteDataButton() {
  const services = useServices();
  const appData = useAppData();
  const showToast = useToastStore((state) => state.showToast);
  const showError = useToastStore((state) => state.showError);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [counts, setCounts] = useState<RecordCounts>();
  const closeDialog = () => setIsDialogVisible(false);

  async function openDialog() {
    // The counts are informative only: a read error must not prevent the deletion.
    setCounts(await countLocalRecords(appData.database).catch(() => undefined));
    setIsDialogVisible(true);
  }

  async function deleteData() {
    closeDialog();
    try {
      await deleteAllLocalData(appData, services);
      services.playHaptic('medium');
      showToast({ message: 'All local data deleted' });
    } catch {
      showError('Couldn’t delete everything. Try again.');
    }
  }

  return (
    <>
      <Card variant="list" style={styles.card}>
        <Touchable
          accessibilityLabel="Delete all local data"
          onPress={openDialog}
          style={styles.button}
        >
          <IconText icon={Trash} iconSize={18} gap={SPACING.md} variant="label" color="danger">
            Delete all local data
          </IconText>
        </Touchable>
      </Card>
      <ConfirmationDialog
        isVisible={isDialogVisible}
        onRequestClose={closeDialog}
        icon={Trash}
        title="Delete all local data?"
        message="This removes everything below from this device. It can’t be undone."
        details={RECORD_KINDS.map(({ countName, label, icon }) => (
          <View key={countName} accessible style={styles.countRow}>
            <IconText icon={icon} iconSize={18} iconColor="textSecondary" gap={10}>
              {label}
            </IconText>
            <Text weight="semibold">{counts && formatNumber(counts[countName])}</Text>
          </View>
        ))}
      >
        <Button variant="danger" label="Delete everything" onPress={deleteData} />
        <Button variant="neutral" label="Cancel" onPress={closeDialog} />
      </ConfirmationDialog>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xl },
  button: { paddingHorizontal: SPACING.lg, paddingVertical: 17 },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
