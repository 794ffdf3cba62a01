import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useBlogStore } from '../stores';
import { PostList } from './list/PostList';

export function BlogListScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const query = useBlogStore((state) => state.query);
  const setQuery = useBlogStore((state) => state.setQuery);
  const syncIfDue = useBlogStore((state) => state.syncIfDue);

  useFocusEffect(useCallback(() => void syncIfDue(), [syncIfDue]));

  return (
    <Screen hasDarkHeader>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
        <Text variant="display" color="onHeader" role="heading" style={styles.title}>
          Blog
        </Text>
        <SearchField label="Search tips" value={query} onChangeText={setQuery} />
      </View>
      <PostList />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: 14, padding: SPACING.lg, backgroundColor: colors.header },
  title: { marginHorizontal: SPACING.xs },
}));
