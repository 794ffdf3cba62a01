import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { isWebLink } from '../../../link/rawUrl';
import type { LinkCheck } from '../../../link/types';
import { useServices } from '../../../services';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { formatCount } from '../../../ui/format';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { SPACING } from '../../../ui/tokens';
import { useMakeQrCode } from '../../qr/useMakeQrCode';
import { useToastStore } from '../../stores';
import { ParameterChips } from '../ParameterChips';
import { FullUrl } from './FullUrl';

export function CleanedLinkSection({ check }: { check: LinkCheck }) {
  const { cleanedUrl, removedParams, isSignedUrl } = check;
  const services = useServices();
  const showError = useToastStore((state) => state.showError);
  const makeQrCode = useMakeQrCode();
  if (!isWebLink(cleanedUrl)) return null;

  function shareLink() {
    services.shareText(cleanedUrl).catch(() => showError('Couldn’t share the link. Try again.'));
  }

  return (
    <>
      <SectionHeader title="Cleaned link" note={getSummary(check)} />
      <Card variant="list">
        <View style={styles.link}>
          <FullUrl url={cleanedUrl} />
          {removedParams.length > 0 && <ParameterChips names={removedParams} maxChipCount={30} />}
          {isSignedUrl && (
            <Text variant="footnote" color="textSecondary">
              This link is signed. Removing any part of it could stop it from working.
            </Text>
          )}
        </View>
        <Divider inset={SPACING.lg} />
        <View style={styles.actions}>
          <TextButton icon={Share} label="Share clean link" onPress={shareLink} />
          <TextButton icon={QrCode} label="Make QR code" onPress={() => makeQrCode(cleanedUrl)} />
        </View>
      </Card>
    </>
  );
}

function getSummary({ removedParams, isSignedUrl }: LinkCheck): string {
  if (removedParams.length > 0) return `${formatCount(removedParams.length, 'tracker')} removed`;
  return isSignedUrl ? 'Left unchanged' : 'No trackers found';
}

const styles = StyleSheet.create({
  link: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
  },
});
