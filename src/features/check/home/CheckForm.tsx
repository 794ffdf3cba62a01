import Copy from 'lucide-react-native/icons/copy';
import { Keyboard } from 'react-native';

import { cleanUrl } from '../../../link/cleaning/cleanUrl';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Card } from '../../../ui/Card';
import { useCheckStore, useNetworkStore } from '../../stores';
import { ParameterChips } from '../ParameterChips';
import { useCopyCleanLink } from '../useCopyCleanLink';
import { LinkField } from './LinkField';

export function CheckForm() {
  const isOnline = useNetworkStore((state) => state.isOnline);
  const parsedInput = useCheckStore((state) => state.parsedInput);
  const isChecking = useCheckStore((state) => state.liveHops !== null);
  const runCheck = useCheckStore((state) => state.runCheck);
  const cancelCheck = useCheckStore((state) => state.cancelCheck);
  const setIsLinkPickerVisible = useCheckStore((state) => state.setIsLinkPickerVisible);
  const copyCleanLink = useCopyCleanLink();

  const url = parsedInput.kind === 'valid' ? parsedInput.url : null;
  const cleaning = url === null ? null : cleanUrl(url);
  const canClean = cleaning !== null && cleaning.cleanedUrl !== url;
  const hasSeveralLinks = parsedInput.kind === 'multiple';
  // The picker also opens offline, where the chosen link can still be cleaned.
  const canSubmit = hasSeveralLinks || (isOnline && url !== null);

  function submitInput() {
    if (!canSubmit) return;
    Keyboard.dismiss();
    if (url === null) setIsLinkPickerVisible(true);
    else void runCheck(url);
  }

  return (
    <Card variant="form" isRaised>
      <LinkField isEditable={!isChecking} onSubmit={submitInput} />
      {!isChecking && canClean && cleaning.removedParams.length > 0 && (
        <ParameterChips leadingText="Removes" names={cleaning.removedParams} maxChipCount={4} />
      )}
      {isChecking ? (
        <ButtonRow key="checking">
          <Button variant="tonal" label="Checking…" isBusy />
          <Button variant="outline" label="Cancel" onPress={cancelCheck} />
        </ButtonRow>
      ) : (
        <ButtonRow key="idle">
          <Button
            label={hasSeveralLinks ? 'Choose a link' : 'Check'}
            isDisabled={!canSubmit}
            onPress={submitInput}
          />
          {canClean && (
            <Button
              variant={isOnline ? 'tonal' : 'primary'}
              icon={Copy}
              label="Copy clean link"
              onPress={() => copyCleanLink(cleaning)}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
