import { ClearButton } from '../../../ui/ClearButton';
import { TextField } from '../../../ui/TextField';
import { URL_STYLE } from '../../../ui/typography';
import { useFormField } from './useFormField';

export function WebsiteField({ onSubmit }: { onSubmit: () => void }) {
  const field = useFormField('url');
  return (
    <TextField
      {...field}
      label="Website address"
      placeholder="example.com"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
      accessory={field.value !== '' && <ClearButton onPress={() => field.onChangeText('')} />}
      style={URL_STYLE}
    />
  );
}
