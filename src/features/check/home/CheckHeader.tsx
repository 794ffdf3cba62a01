import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../ui/Banner';
import { HeaderBackdrop } from '../../../ui/HeaderBackdrop';
import { RouteIllustration } from '../../../ui/illustrations/RouteIllustration';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useNetworkStore } from '../../stores';

export function CheckHeader() {
  const isOnline = useNetworkStore((state) => state.isOnline);
  return (
    <View style={styles.header}>
      <HeaderBackdrop color="header" overlapHeight={72} />
      {isOnline ? (
        <View style={styles.hero}>
          <Text variant="display" color="onHeader" role="heading" style={styles.headline}>
            Where does it{'\n'}really go?
          </Text>
          <View style={styles.illustration}>
            <RouteIllustration />
          </View>
        </View>
      ) : (
        <View style={styles.banner}>
          <Banner icon={CloudOff} message="You’re offline – checks need internet." />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  hero: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.xl, paddingBottom: 2 },
  headline: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingTop: 6,
    paddingBottom: 10,
    paddingEnd: SPACING.xs,
  },
  // The illustration shrinks to the width that the headline leaves.
  illustration: { flex: 1 },
  banner: { paddingHorizontal: SPACING.lg },
});
