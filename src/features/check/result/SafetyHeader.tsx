import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ERROR_MESSAGES } from '../../../link/errorMessages';
import type { LinkCheck } from '../../../link/types';
import { HeaderBackdrop } from '../../../ui/HeaderBackdrop';
import { IconText } from '../../../ui/IconText';
import { useEntranceProgress } from '../../../ui/motion';
import { splitUrlForDisplay } from '../../../ui/splitUrlForDisplay';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { useColors } from '../../../ui/theme';
import { DURATION_MS, SPACING } from '../../../ui/tokens';
import { BackButton, TopBar } from '../../../ui/TopBar';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { getLastUrl, getVerdict, VERDICT_APPEARANCES } from '../verdict';
import { useRecheck } from './useRecheck';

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
  const isNarrowScreen = useWindowDimensions().width < 360;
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

type ResultTopBarProps = { check: LinkCheck; titleOpacity: Animated.AnimatedInterpolation<number> };

/** Stays on screen, and repeats the verdict once `SafetyHeader` has scrolled away. */
export function ResultTopBar({ check, titleOpacity }: ResultTopBarProps) {
  const recheckUrl = useRecheck();
  const { icon, title, headerColors } = VERDICT_APPEARANCES[getVerdict(check)];
  return (
    <View style={{ backgroundColor: useColors()[headerColors.background] }}>
      <FadingBrandColor />
      <TopBar>
        <BackButton color={headerColors.content} />
        <Animated.View aria-hidden style={[styles.compactTitle, { opacity: titleOpacity }]}>
          <IconText
            icon={icon}
            iconSize={22}
            variant="title"
            color={headerColors.title}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </IconText>
        </Animated.View>
        {check.status === 'done' && (
          <TextButton
            icon={RotateCw}
            label="Re-check"
            color={headerColors.content}
            onPress={() => recheckUrl(check.inputUrl)}
            style={styles.recheck}
          />
        )}
      </TopBar>
    </View>
  );
}

/** Covers the verdict's colour with the Check tab's blue, which fades out as the result opens. */
function FadingBrandColor() {
  const backgroundColor = useColors().header;
  const progress = useEntranceProgress(DURATION_MS.verdict);
  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0] });
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor, opacity }]} />;
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingBottom: 14,
    gap: 2,
  },
  compactTitle: { flex: 1 },
  recheck: { paddingStart: SPACING.xs, paddingEnd: SPACING.md },
});
