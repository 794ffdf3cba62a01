import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import { cleanUrl } from '../../../link/cleaning/cleanUrl';
import { isWebLink } from '../../../link/rawUrl';
import type { LinkCheck } from '../../../link/types';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { SPACING } from '../../../ui/tokens';
import { useCopyText } from '../../shell/useCopyText';
import { useSettingsStore } from '../../stores';
import { useCopyCleanLink } from '../useCopyCleanLink';
import { FullUrl } from './FullUrl';

export function FullLinksSection({ check }: { check: LinkCheck }) {
  const { inputUrl, finalUrl, cleanedUrl } = check;
  // The section would only repeat the cleaned link.
  if (finalUrl === null && inputUrl === cleanedUrl) return null;
  return (
    <>
      <SectionHeader title="Full links" />
      <Card variant="list">
        <LabelledUrl label="Original link" url={inputUrl} />
        {finalUrl !== null && (
          <>
            <Divider inset={SPACING.lg} />
            <LabelledUrl label="Final link" url={finalUrl} />
            {isWebLink(finalUrl) && <CopyFinalLinkButton finalUrl={finalUrl} />}
          </>
        )}
      </Card>
    </>
  );
}

function LabelledUrl({ label, url }: { label: string; url: string }) {
  return (
    <View style={styles.entry}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <FullUrl url={url} />
    </View>
  );
}

function CopyFinalLinkButton({ finalUrl }: { finalUrl: string }) {
  const autoCleanOnCopy = useSettingsStore((state) => state.autoCleanOnCopy);
  const copyText = useCopyText();
  const copyCleanLink = useCopyCleanLink();
  const copyFinalLink = () =>
    autoCleanOnCopy ? copyCleanLink(cleanUrl(finalUrl)) : copyText(finalUrl, 'Final link copied');
  return (
    <>
      <Divider inset={SPACING.lg} />
      <TextButton
        icon={Copy}
        label="Copy final link"
        onPress={copyFinalLink}
        style={styles.entry}
      />
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
