import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { SPACING } from '../../../ui/tokens';
import { useQrStore } from '../../stores';
import { useOpenSavedCode } from '../useOpenSavedCode';
import { NoteField } from './NoteField';
import { PasswordFields } from './PasswordFields';
import { hasInput } from './qrForm';
import { TypeSelector } from './TypeSelector';
import { WebsiteField } from './WebsiteField';

export function QrFormCard() {
  const type = useQrStore((state) => state.form.type);
  const isEmpty = useQrStore(({ form }) => !hasInput(form, form.type));
  const formRevision = useQrStore((state) => state.formRevision);
  const updateForm = useQrStore((state) => state.updateForm);
  const submitForm = useQrStore((state) => state.submitForm);
  const openSavedCode = useOpenSavedCode();
  const generateCode = () => void openSavedCode(submitForm);

  return (
    <Card variant="form" isRaised style={styles.card}>
      <TypeSelector selectedType={type} onSelect={(newType) => updateForm({ type: newType })} />
      {type === 'url' && <WebsiteField onSubmit={generateCode} />}
      {/* The key masks the field again when the app replaces the password. */}
      {type === 'password' && <PasswordFields key={formRevision} onSubmit={generateCode} />}
      {type === 'text' && <NoteField />}
      <View>
        <Button label="Generate" icon={QrCodeIcon} isDisabled={isEmpty} onPress={generateCode} />
        {/* A press on the disabled button still validates, so that the field says what is missing. */}
        {isEmpty && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={generateCode}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
