import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState } from 'react';

import { Button } from '../../../ui/Button';
import { ConfirmationDialog } from '../../../ui/ConfirmationDialog';
import { navigateToTab } from '../../../ui/navigation';
import { useQrStore } from '../../stores';
import { QR_TYPE_NAMES } from '../content/describeQrCode';
import { hasOtherInput } from '../form/qrForm';
import type { QrPayload } from '../qrCode';

/** Loads `payload` into the form on the QR tab, asking first if that would replace typed text. */
export function GenerateAgainButton({ payload }: { payload: QrPayload }) {
  const needsConfirmation = useQrStore((state) => hasOtherInput(state.form, payload));
  const fillForm = useQrStore((state) => state.fillForm);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isConfirmed = useRef(false);

  function openForm() {
    fillForm(payload);
    navigateToTab('/qr');
  }

  function closeDialog(shouldReplace: boolean) {
    isConfirmed.current = shouldReplace;
    setIsDialogVisible(false);
  }

  return (
    <>
      <Button
        variant="tonal"
        label="Generate again"
        onPress={needsConfirmation ? () => setIsDialogVisible(true) : openForm}
      />
      <ConfirmationDialog
        isVisible={isDialogVisible}
        onRequestClose={() => closeDialog(false)}
        // iOS cannot pop the screen that is still presenting the dialog.
        onClosed={() => isConfirmed.current && openForm()}
        icon={Eraser}
        title="Replace what you typed?"
        message={`The ${QR_TYPE_NAMES[payload.type]} form has something you haven’t made into a code yet.`}
      >
        <Button variant="danger" label="Replace" onPress={() => closeDialog(true)} />
        <Button variant="neutral" label="Cancel" onPress={() => closeDialog(false)} />
      </ConfirmationDialog>
    </>
  );
}
