import { StyleSheet } from 'react-native';

import { formatNumber } from '../../../ui/format';
import { TextField } from '../../../ui/TextField';
import { countCharacters, MAX_CHARACTER_COUNT } from '../content/textLimits';
import { useFormField } from './useFormField';

/** The field of the Text type. It has no `maxLength`, which would cut pasted text silently. */
export function NoteField() {
  const field = useFormField('text');
  const characterCount = countCharacters(field.value);
  return (
    <TextField
      {...field}
      label="Text"
      labelNote={`${formatNumber(characterCount)} / ${formatNumber(MAX_CHARACTER_COUNT)}`}
      placeholder="A note, an address, anything"
      multiline
      textAlignVertical="top"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // The maximum height keeps the field above the keyboard. Longer text scrolls inside it, and a
  // margin in place of the padding keeps that text off the border.
  input: { minHeight: 76, maxHeight: 132, marginVertical: 14, paddingTop: 0, paddingBottom: 0 },
});
