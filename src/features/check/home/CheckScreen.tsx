import { router, useIsFocused, useScrollToTop } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '../../../services';
import { IconButton } from '../../../ui/IconButton';
import { KEYBOARD_SCROLL_PROPS, Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { TopBar } from '../../../ui/TopBar';
import { useCheckStore } from '../../stores';
import { getVerdict, VERDICT_APPEARANCES } from '../verdict';
import { CheckForm } from './CheckForm';
import { CheckHeader } from './CheckHeader';
import { LinkPickerSheet } from './LinkPickerSheet';
import { LiveRoute } from './LiveRoute';
import { RecentChecks } from './RecentChecks';

export function CheckScreen() {
  const liveHops = useCheckStore((state) => state.liveHops);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  useOpenFinishedCheck();

  // Re-check and incoming links change the form while the list may be scrolled past it.
  const isFormInUse = useCheckStore((state) => state.liveHops !== null || state.inputText !== '');
  useEffect(() => {
    if (isFormInUse) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [isFormInUse]);

  return (
    <Screen hasDarkHeader>
      <TopBar background="header">
        <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.5} style={styles.appName}>
          Short Link Checker
        </Text>
        <IconButton
          icon={Settings}
          size={22}
          color="onHeader"
          accessibilityLabel="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </TopBar>
      <ScrollView
        ref={scrollView}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={styles.content}
      >
        <CheckHeader />
        <CheckForm />
        {liveHops ? <LiveRoute hops={liveHops} /> : <RecentChecks />}
      </ScrollView>
      <LinkPickerSheet />
    </Screen>
  );
}

/** Opens a finished check's result, waiting for the user to return if another screen is shown. */
function useOpenFinishedCheck(): void {
  const { playHaptic } = useServices();
  const isFocused = useIsFocused();
  const unopenedCheck = useCheckStore((state) => state.unopenedCheck);
  const markResultOpened = useCheckStore((state) => state.markResultOpened);

  useEffect(() => {
    if (!isFocused || !unopenedCheck) return;
    markResultOpened();
    playHaptic(VERDICT_APPEARANCES[getVerdict(unopenedCheck)].haptic);
    router.push(`/checks/${unopenedCheck.id}`);
  }, [isFocused, unopenedCheck, markResultOpened, playHaptic]);
}

const styles = StyleSheet.create({
  appName: { flexShrink: 1, marginStart: SPACING.md },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
