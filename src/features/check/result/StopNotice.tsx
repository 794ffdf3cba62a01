import AppWindow from 'lucide-react-native/icons/app-window';
import Hand from 'lucide-react-native/icons/hand';
import LogIn from 'lucide-react-native/icons/log-in';
import { StyleSheet } from 'react-native';

import type { AllowableWarningCode, LinkCheck } from '../../../link/types';
import { requireUrl } from '../../../link/url';
import { describeAppLink } from '../../../link/warnings/blocking/describeAppLink';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { UrlText } from '../../../ui/UrlText';
import { getLastUrl } from '../verdict';
import { NoticeCard } from './NoticeCard';
import { useRecheck } from './useRecheck';

const OVERRIDE_CONSEQUENCES: Record<AllowableWarningCode, string> = {
  SINGLE_USE_LINK: 'Checking further could use the link up, or confirm something in your name.',
  PRIVATE_ADDRESS: 'Checking further sends a request to a device on your own network.',
};

/** Explains a check that stopped short of the destination, and offers the next step. */
export function StopNotice({ check }: { check: LinkCheck }) {
  const { blockingWarningCode } = check;
  if (check.isSignInRequired) {
    return (
      <NoticeCard tone="primary" icon={LogIn} title="Asks you to sign in or consent first">
        <Text variant="footnote">The cleaned link below is the page behind that step.</Text>
      </NoticeCard>
    );
  }
  if (blockingWarningCode === null || blockingWarningCode === 'UNSAFE_SCHEME') return null;
  if (blockingWarningCode === 'APP_SCHEME') return <AppLinkNotice url={getLastUrl(check)} />;
  return <OverrideNotice check={check} code={blockingWarningCode} />;
}

function OverrideNotice({ check, code }: { check: LinkCheck; code: AllowableWarningCode }) {
  const recheckUrl = useRecheck();
  // Earlier overrides stay, or a link that breaks both rules would alternate between them.
  const allowedWarningCodes = [...check.allowedWarningCodes, code];
  return (
    <NoticeCard tone="primary" icon={Hand} title="The check stopped here">
      <Text variant="footnote">{OVERRIDE_CONSEQUENCES[code]}</Text>
      <Button
        label="Check anyway"
        onPress={() => recheckUrl(check.inputUrl, { allowedWarningCodes })}
        style={styles.button}
      />
    </NoticeCard>
  );
}

function AppLinkNotice({ url }: { url: string }) {
  const recheckUrl = useRecheck();
  const { fallbackUrl } = describeAppLink(requireUrl(url));
  if (fallbackUrl === null) return null;
  return (
    <NoticeCard tone="primary" icon={AppWindow} title="Without the app, it opens this page">
      <UrlText url={fallbackUrl} variant="footnote" />
      <Button
        label="Check this page"
        onPress={() => recheckUrl(fallbackUrl)}
        style={styles.button}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    marginTop: 10,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
});
