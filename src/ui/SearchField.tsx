import Search from 'lucide-react-native/icons/search';

import { ClearButton } from './ClearButton';
import { TextField } from './TextField';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      role="searchbox"
      icon={Search}
      variant="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={value !== '' && <ClearButton onPress={() => onChangeText('')} />}
    />
  );
}
