import { StyleSheet, View, type ViewProps } from 'react-native';

import { formatCount } from '../../../ui/format';
import { SearchField } from '../../../ui/SearchField';
import { SectionHeader } from '../../../ui/SectionHeader';
import { SPACING } from '../../../ui/tokens';
import { useQrStore } from '../../stores';

/** About one screen of rows. */
const MAX_COUNT_WITHOUT_SEARCH = 7;

export function SavedCodesHeader({ onLayout }: Pick<ViewProps, 'onLayout'>) {
  const totalCount = useQrStore((state) => state.totalCount);
  const query = useQrStore((state) => state.query);
  const searchCodes = useQrStore((state) => state.searchCodes);
  if (totalCount === 0) return null;

  return (
    <View onLayout={onLayout}>
      <SectionHeader title="Saved codes" note={formatCount(totalCount, 'code')} />
      {(totalCount > MAX_COUNT_WITHOUT_SEARCH || query !== '') && (
        <View style={styles.search}>
          <SearchField label="Search saved codes" value={query} onChangeText={searchCodes} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: SPACING.md } });
