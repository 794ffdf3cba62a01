import { StyleSheet, View } from 'react-native';

import { ERROR_MESSAGES } from '../../../link/errorMessages';
import type { LinkCheck } from '../../../link/types';
import { HeaderBackdrop } from '../../../ui/HeaderBackdrop';
import { IconText } from '../../../ui/IconText';
import { splitUrlForDisplay } from '../../../ui/splitUrlForDisplay';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useIsNarrowScreen } from '../../../ui/screenSize';
import { getLastUrl, getVerdict, VERDICT_APPEARANCES } from '../verdict';
import { FadingBrandColor } from './FadingBrandColor';

const ADVICE = {
  ok: 'Open it if this is the site you expected.',
  caution: 'Open it only if you trust who sent it.',
  danger: 'Don’t open it, and don’t enter any details.',
};

export function SafetyHeader({ check }: { check: LinkCheck }) {
  const verdict = getVerdict(check);
  const { icon, title, headerColors } = VERDICT_APPEARANCES[verdict];
  const subtitle =
    verdict === 'failed' ? ERROR_MESSAGES[check.errorCode ?? 'HTTP_ERROR'] : ADVICE[verdict];
  const isNarrowScreen = useIsNarrowScreen();
  useAnnouncement(`${title}. ${splitUrlForDisplay(getLastUrl(check)).domain}. ${subtitle}`);

  return (
    <View style={styles.header}>
      <HeaderBackdrop color={headerColors.background} overlapHeight={80}>
        <FadingBrandColor />
      </HeaderBackdrop>
      <IconText
        icon={icon}
        iconSize={isNarrowScreen ? 28 : 32}
        gap={SPACING.sm}
        variant={isNarrowScreen ? 'headline' : 'display'}
        role="heading"
        color={headerColors.title}
      >
        {title}
      </IconText>
      <Text color={headerColors.content}>{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingBottom: 14,
    gap: 2,
  },
});
