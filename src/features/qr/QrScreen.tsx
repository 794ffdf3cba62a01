import { useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatRelativeDay } from '../../ui/format';
import { HeaderBackdrop } from '../../ui/HeaderBackdrop';
import { KEYBOARD_SCROLL_PROPS, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { SIZE, SPACING } from '../../ui/tokens';
import { TopBar } from '../../ui/TopBar';
import { useScrollFade } from '../../ui/useScrollFade';
import { useCurrentTime } from '../shell/useCurrentTime';
import { useQrStore } from '../stores';
import { QrFormCard } from './form/QrFormCard';
import { ListStatus } from './list/ListStatus';
import { QrCodeRow } from './list/QrCodeRow';
import { SavedCodesHeader } from './list/SavedCodesHeader';
import { useListScrolling } from './list/useListScrolling';

const TITLE = 'QR codes';
const FORM_OVERLAP_HEIGHT = 68;

/** Each mounted row encodes a symbol, so the list mounts at most a screen beyond the visible rows. */
const VIRTUALIZATION_PROPS = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 4,
  windowSize: 3,
  // Android's default detaches the header, and with it a focused field, when it scrolls away.
  removeClippedSubviews: false,
};

export function QrScreen() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const codes = useQrStore((state) => state.codes);
  const loadCodes = useQrStore((state) => state.loadCodes);
  const loadNextPage = useQrStore((state) => state.loadNextPage);
  const { listRef, onSavedCodesLayout, minContentHeight } = useListScrolling();
  const { opacity: compactTitleOpacity, scrollProps } = useScrollFade(SPACING.sm, SIZE.touchTarget);

  useEffect(() => void loadCodes(), [loadCodes]);

  return (
    <Screen hasDarkHeader>
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <Animated.FlatList
        ref={listRef}
        {...KEYBOARD_SCROLL_PROPS}
        {...VIRTUALIZATION_PROPS}
        {...scrollProps}
        data={codes}
        renderItem={({ item, index }) => (
          <QrCodeRow
            code={item}
            lastUsedDay={formatRelativeDay(item.lastUsedAt, now)}
            isFirst={index === 0}
            isLast={index === codes.length - 1}
          />
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              <HeaderBackdrop color="header" overlapHeight={FORM_OVERLAP_HEIGHT} />
              <Text variant="display" color="onHeader" role="heading">
                {TITLE}
              </Text>
            </View>
            <QrFormCard />
            <SavedCodesHeader onLayout={onSavedCodesLayout} />
          </>
        }
        ListFooterComponent={ListStatus}
        ListFooterComponentStyle={minContentHeight === undefined && styles.fillingFooter}
        contentContainerStyle={[styles.content, { minHeight: minContentHeight }]}
      />
      <Animated.View aria-hidden style={[styles.compactBar, { opacity: compactTitleOpacity }]}>
        <TopBar background="header">
          <Text variant="title" color="onHeader" style={styles.compactTitle}>
            {TITLE}
          </Text>
        </TopBar>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: 36 },
  header: {
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: 10,
    paddingBottom: SPACING.lg,
  },
  fillingFooter: { flexGrow: 1 },
  compactBar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  compactTitle: { marginStart: SPACING.md },
});
