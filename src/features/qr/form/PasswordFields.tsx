import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { Platform, type TextInputProps, View } from 'react-native';

import { Divider } from '../../../ui/Divider';
import { SettingRow } from '../../../ui/SettingRow';
import { TextField } from '../../../ui/TextField';
import { SPACING } from '../../../ui/tokens';
import { URL_STYLE } from '../../../ui/typography';
import { useQrStore } from '../../stores';
import { RevealButton } from '../RevealButton';
import { isOpenNetwork } from './qrForm';
import { useFormField } from './useFormField';

/** No correction, no suggestion and no autofill: the text must stay exactly as typed. */
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
  enterKeyHint: 'go',
} satisfies TextInputProps;

// Android keyboards do not learn from the first type, and iOS does not curl quotes in the second.
const REVEALED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function PasswordFields({ onSubmit }: { onSubmit: () => void }) {
  const passwordField = useFormField('password');
  const ssidField = useFormField('ssid');
  const isOpen = useQrStore((state) => isOpenNetwork(state.form));
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        {...passwordField}
        {...(isOpen && { value: '', readOnly: true, placeholder: 'None needed' })}
        label="Password"
        secureTextEntry={!isRevealed}
        keyboardType={isRevealed ? REVEALED_KEYBOARD_TYPE : 'default'}
        // With any other content type, iOS offers to store a secure field's text in the keychain.
        textContentType="oneTimeCode"
        onSubmitEditing={onSubmit}
        accessory={!isOpen && <RevealButton isRevealed={isRevealed} onChange={setIsRevealed} />}
        style={URL_STYLE}
      />
      <TextField
        {...VERBATIM_INPUT_PROPS}
        {...ssidField}
        label="Wi-Fi network name"
        labelNote="Optional"
        icon={Wifi}
        helpText="With a name, scanning the code joins the network."
        onSubmitEditing={onSubmit}
      />
      {ssidField.value !== '' && <WifiSwitches />}
    </>
  );
}

function WifiSwitches() {
  const isHidden = useQrStore((state) => state.form.isHiddenNetwork);
  const isOpen = useQrStore((state) => state.form.isOpenNetwork);
  const updateForm = useQrStore((state) => state.updateForm);
  return (
    <View>
      <Divider />
      <SettingRow
        title="Hidden network"
        description="It isn’t listed under nearby networks."
        isOn={isHidden}
        onChange={(isOn) => updateForm({ isHiddenNetwork: isOn })}
        horizontalPadding={SPACING.xs}
      />
      <Divider />
      <SettingRow
        title="No password"
        description="An open network that anyone can join."
        isOn={isOpen}
        onChange={(isOn) => updateForm({ isOpenNetwork: isOn })}
        horizontalPadding={SPACING.xs}
      />
    </View>
  );
}
