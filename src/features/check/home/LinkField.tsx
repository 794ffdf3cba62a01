import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';

import type { LinkInput } from '../../../link/input/parseLinkInput';
import { useServices } from '../../../services';
import { ClearButton } from '../../../ui/ClearButton';
import { splitUrlForDisplay } from '../../../ui/splitUrlForDisplay';
import { TextButton } from '../../../ui/TextButton';
import { TextField } from '../../../ui/TextField';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { URL_STYLE } from '../../../ui/typography';
import { useCheckStore, useToastStore } from '../../stores';

/** About five lines; longer text scrolls inside the field. */
const MAX_INPUT_HEIGHT = 134;

/** Longer text needs the icon's width. */
const MAX_LENGTH_WITH_ICON = 28;

type LinkFieldProps = { isEditable: boolean; onSubmit: () => void };

export function LinkField({ isEditable, onSubmit }: LinkFieldProps) {
  const styles = useStyles();
  const inputText = useCheckStore((state) => state.inputText);
  const parsedInput = useCheckStore((state) => state.parsedInput);
  const setInputText = useCheckStore((state) => state.setInputText);
  const accessory =
    inputText === '' ? <PasteButton /> : <ClearButton onPress={() => setInputText('')} />;

  return (
    <TextField
      label="Link to check"
      isLabelHidden
      placeholder="Link to check"
      icon={inputText.length <= MAX_LENGTH_WITH_ICON ? Link : undefined}
      value={inputText}
      onChangeText={setInputText}
      readOnly={!isEditable}
      // A single-line field would join the lines of a pasted message.
      multiline
      blurOnSubmit
      onSubmitEditing={onSubmit}
      inputMode="url"
      enterKeyHint="go"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      style={[URL_STYLE, styles.input]}
      accessory={isEditable && accessory}
      errorMessage={parsedInput.kind === 'invalid' ? parsedInput.message : null}
      helpText={describeMessage(inputText, parsedInput)}
    />
  );
}

/** Says what was found in `text` if it is a message and not only a link. */
function describeMessage(text: string, input: LinkInput): string | undefined {
  if (input.kind === 'multiple') return `This message has ${input.links.length} links.`;
  if (input.kind !== 'valid' || !/\s/.test(text.trim())) return undefined;
  return `This message has one link, on ${splitUrlForDisplay(input.url).domain}.`;
}

function PasteButton() {
  const styles = useStyles();
  const services = useServices();
  const receiveText = useCheckStore((state) => state.receiveText);
  const showError = useToastStore((state) => state.showError);

  async function pasteText() {
    try {
      const text = await services.readClipboard();
      if (text.trim() === '') showError('Nothing to paste. Copy a link first.');
      else receiveText(text);
    } catch {
      showError('Couldn’t read the clipboard. Try again.');
    }
  }

  return (
    <TextButton icon={ClipboardPaste} label="Paste" onPress={pasteText} style={styles.paste} />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { maxHeight: MAX_INPUT_HEIGHT },
  paste: {
    paddingStart: SPACING.md,
    paddingEnd: 14,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
}));
