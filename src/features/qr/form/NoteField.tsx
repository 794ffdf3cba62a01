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

// The maximum height keeps the whole field above the keyboard; longer text scrolls inside it.
const styles = StyleSheet.create({ input: { minHeight: 102, maxHeight: 156 } });
