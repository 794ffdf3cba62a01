import { useLocalSearchParams } from 'expo-router';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { Animated, StyleSheet, View } from 'react-native';

import type { LinkCheck } from '../../../link/types';
import { Banner } from '../../../ui/Banner';
import { MessageScreen } from '../../../ui/MessageScreen';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { SPACING } from '../../../ui/tokens';
import { navigateBack } from '../../../ui/navigation';
import { useScrollFade } from '../../../ui/useScrollFade';
import { useCheckStore, useHistoryStore } from '../../stores';
import { HopTimeline } from '../route/HopTimeline';
import { getVerdict } from '../verdict';
import { CleanedLinkSection } from './CleanedLinkSection';
import { DestinationCard } from './DestinationCard';
import { FullLinksSection } from './FullLinksSection';
import { ResultActionBar } from './ResultActionBar';
import { ResultTopBar } from './ResultTopBar';
import { SafetyHeader } from './SafetyHeader';
import { StopNotice } from './StopNotice';
import { WarningList } from './WarningList';

export function CheckResultScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedCheck = useHistoryStore((state) => state.checks.find((check) => check.id === id));
  const unsavedCheck = useCheckStore((state) => state.unsavedCheck);

  if (savedCheck) return <CheckResult check={savedCheck} isSaved />;
  if (unsavedCheck?.id === id) return <CheckResult check={unsavedCheck} isSaved={false} />;
  return (
    <MessageScreen
      title="This check is no longer saved"
      message="It was deleted, or replaced by a newer check."
      actionLabel="Go back"
      onAction={navigateBack}
    />
  );
}

function CheckResult({ check, isSaved }: { check: LinkCheck; isSaved: boolean }) {
  const verdict = getVerdict(check);
  const { opacity: titleOpacity, scrollProps } = useScrollFade(20, 44);
  const hasNotices = !isSaved || check.warnings.length > 0 || check.isSignInRequired;
  return (
    <Screen hasDarkHeader={verdict === 'danger'}>
      <ResultTopBar check={check} titleOpacity={titleOpacity} />
      <Animated.ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        <SafetyHeader check={check} />
        <DestinationCard check={check} />
        <View style={hasNotices && styles.notices}>
          {!isSaved && (
            <Banner
              icon={DatabaseZap}
              message="This result couldn’t be saved to your recent checks."
            />
          )}
          <WarningList warnings={check.warnings} />
          <StopNotice check={check} />
        </View>
        {check.status === 'done' ? (
          <SectionHeader title="Route" note="Tap a step to see its full link" />
        ) : (
          <SectionHeader title="Route so far" />
        )}
        <HopTimeline
          hops={check.hops}
          outcome={check}
          destinationColor={verdict === 'danger' ? 'danger' : 'primary'}
        />
        <CleanedLinkSection check={check} />
        <FullLinksSection check={check} />
      </Animated.ScrollView>
      <ResultActionBar check={check} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: 80 },
  notices: { gap: SPACING.sm, marginTop: SPACING.lg, marginBottom: -SPACING.xs },
});
