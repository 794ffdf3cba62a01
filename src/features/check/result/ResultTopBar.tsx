import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Animated, StyleSheet, View } from 'react-native';

import type { LinkCheck } from '../../../link/types';
import type { ColorName } from '../../../ui/colors';
import { IconButton } from '../../../ui/IconButton';
import { IconText } from '../../../ui/IconText';
import { TextButton } from '../../../ui/TextButton';
import { useColors } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { BackButton, TopBar } from '../../../ui/TopBar';
import { useIsNarrowScreen } from '../../../ui/screenSize';
import { getVerdict, VERDICT_APPEARANCES } from '../verdict';
import { FadingBrandColor } from './FadingBrandColor';
import { useRecheck } from './useRecheck';

type ResultTopBarProps = { check: LinkCheck; titleOpacity: Animated.AnimatedInterpolation<number> };

/** Stays on screen, and repeats the verdict once `SafetyHeader` has scrolled away. */
export function ResultTopBar({ check, titleOpacity }: ResultTopBarProps) {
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
          <RecheckButton url={check.inputUrl} color={headerColors.content} />
        )}
      </TopBar>
    </View>
  );
}

function RecheckButton({ url, color }: { url: string; color: ColorName }) {
  const recheckUrl = useRecheck();
  const buttonProps = { icon: RotateCw, color, onPress: () => recheckUrl(url) };
  // On a narrow screen the verdict needs the label's width.
  return useIsNarrowScreen() ? (
    <IconButton {...buttonProps} accessibilityLabel="Re-check" />
  ) : (
    <TextButton {...buttonProps} label="Re-check" style={styles.recheck} />
  );
}

const styles = StyleSheet.create({
  compactTitle: { flex: 1 },
  recheck: { paddingStart: SPACING.xs, paddingEnd: SPACING.md },
});
