import { isWebLink } from '../../../link/rawUrl';
import type { LinkCheck } from '../../../link/types';
import { ActionBar } from '../../../ui/ActionBar';
import { Button } from '../../../ui/Button';
import { navigateBack } from '../../../ui/navigation';
import { useCopyCleanLink } from '../useCopyCleanLink';
import { OpenInBrowserButton } from './OpenInBrowserButton';
import { useRecheck } from './useRecheck';

export function ResultActionBar({ check }: { check: LinkCheck }) {
  const copyCleanLink = useCopyCleanLink();
  return (
    <ActionBar>
      {isWebLink(check.cleanedUrl) && (
        <Button variant="tonal" label="Copy clean link" onPress={() => copyCleanLink(check)} />
      )}
      <MainAction check={check} />
    </ActionBar>
  );
}

function MainAction({ check }: { check: LinkCheck }) {
  const recheckUrl = useRecheck();
  const { inputUrl, finalUrl, errorCode, allowedWarningCodes } = check;
  if (finalUrl === null) {
    // Some servers never answer HEAD.
    const options = { allowedWarningCodes, shouldSkipHead: errorCode === 'TIMEOUT' };
    return <Button label="Retry" onPress={() => recheckUrl(inputUrl, options)} />;
  }
  if (!isWebLink(finalUrl)) return <Button variant="tonal" label="Done" onPress={navigateBack} />;
  return <OpenInBrowserButton url={finalUrl} check={check} />;
}
