import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { AppIcon } from '../../ui/illustrations/AppIcon';
import { Screen } from '../../ui/Screen';
import { SettingRow } from '../../ui/SettingRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { BackButton, TopBar } from '../../ui/TopBar';
import { useSettingsStore, useToastStore } from '../stores';
import { DeleteDataButton } from './DeleteDataButton';
import { PrivacyNote } from './PrivacyNote';
import type { SettingName } from './settingsStore';

export function SettingsScreen() {
  const { appVersion } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TopBar>
        <BackButton />
      </TopBar>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
      >
        <Text variant="display" role="heading" style={styles.title}>
          Settings
        </Text>
        <Card variant="list">
          <StoredSetting
            name="autoCleanOnCopy"
            title="Auto-clean links on copy"
            description="Removes trackers from links you copy."
          />
          <Divider inset={SPACING.lg} />
          <StoredSetting
            name="maskPasswords"
            title="Mask passwords in QR list"
            description="Shows a lock instead of the code."
          />
        </Card>
        <PrivacyNote />
        <DeleteDataButton />
        <View style={styles.about}>
          <AppIcon />
          <Text variant="label" style={styles.appName}>
            Short Link Checker
          </Text>
          <Text variant="footnote" color="textSecondary">
            Version {appVersion}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

type StoredSettingProps = { name: SettingName; title: string; description: string };

function StoredSetting({ name, ...rowProps }: StoredSettingProps) {
  const isEnabled = useSettingsStore((state) => state[name]);
  const saveSetting = useSettingsStore((state) => state.saveSetting);
  const showError = useToastStore((state) => state.showError);
  return (
    <SettingRow
      {...rowProps}
      isOn={isEnabled}
      onChange={(isOn) =>
        saveSetting(name, isOn).catch(() => showError('Couldn’t save this setting. Try again.'))
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  title: { marginHorizontal: SPACING.xs, marginBottom: 14 },
  about: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: SPACING.xxxl,
    paddingBottom: SPACING.xl,
  },
  appName: { marginTop: 10 },
});
