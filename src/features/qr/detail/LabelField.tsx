import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { TextField } from '../../../ui/TextField';
import { useQrStore } from '../../stores';
import type { QrCode } from '../qrCode';

const MAX_LABEL_LENGTH = 200;

type LabelFieldProps = { code: QrCode; onSaved: (code: QrCode) => void };

/** Saves on every change, so that the label survives leaving the screen or closing the app. */
export function LabelField({ code, onSaved }: LabelFieldProps) {
  const saveLabel = useQrStore((state) => state.saveLabel);
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(code.label ?? '');
  const [hasFailed, setHasFailed] = useState(false);

  async function saveText(newText: string) {
    setText(newText);
    try {
      onSaved(await saveLabel(code, newText));
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <TextField
      ref={input}
      label="Label"
      placeholder="Add a label"
      value={text}
      onChangeText={saveText}
      onBlur={() => hasFailed && saveText(text)}
      maxLength={MAX_LABEL_LENGTH}
      enterKeyHint="done"
      errorMessage={hasFailed ? 'Couldn’t save this label. Check your phone’s storage.' : null}
      accessory={
        <IconButton
          icon={Pencil}
          size={18}
          accessibilityLabel="Edit label"
          onPress={() => input.current?.focus()}
        />
      }
    />
  );
}
