import { StatusBar } from 'expo-status-bar';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NotFoundIllustration } from './illustrations/NotFoundIllustration';
import { createStylesHook } from './theme';
import { SPACING } from './tokens';

type MessageScreenProps = {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
};

/** A whole screen for an error or a missing record. It also works outside the navigator. */
export function MessageScreen({ title, message, actionLabel, onAction }: MessageScreenProps) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      <EmptyState illustration={<NotFoundIllustration />} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} style={styles.button} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: 48 },
  button: { paddingHorizontal: SPACING.xxl },
}));
