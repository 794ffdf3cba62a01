import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../ui/Banner';
import { TextButton } from '../../../ui/TextButton';
import { SPACING } from '../../../ui/tokens';
import { useBlogStore, useNetworkStore } from '../../stores';
import { CARD_GAP } from './PostCard';

/** Says why the cached posts may be out of date, if they may be. */
export function SyncBanner() {
  const isOnline = useNetworkStore((state) => state.isOnline);
  const hasSyncFailed = useBlogStore((state) => state.syncState.lastError !== null);
  const isSyncing = useBlogStore((state) => state.isSyncing);
  const refreshPosts = useBlogStore((state) => state.refreshPosts);

  function renderBanner() {
    if (!isOnline) return <Banner icon={CloudOff} message="Showing saved posts." />;
    if (isSyncing) return <Banner icon={RefreshCw} message="Looking for new tips…" />;
    return (
      <Banner
        icon={CircleAlert}
        message="Couldn’t get new tips."
        action={
          <TextButton
            label="Retry"
            color="onInverseSurface"
            onPress={refreshPosts}
            style={styles.action}
          />
        }
      />
    );
  }

  if (isOnline && !hasSyncFailed) return null;
  return <View style={styles.container}>{renderBanner()}</View>;
}

const styles = StyleSheet.create({
  container: { marginBottom: CARD_GAP },
  action: { paddingVertical: SPACING.sm },
});
