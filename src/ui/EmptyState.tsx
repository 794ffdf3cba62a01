import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from './screenSize';
import { Text } from './Text';
import { SPACING } from './tokens';

type EmptyStateProps = {
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The next step, such as a button. */
  children?: ReactNode;
};

/** Fills the remaining height of its parent and centres its content there. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      {!isShortScreen && illustration}
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  title: { maxWidth: '100%', marginTop: SPACING.lg, textAlign: 'center' },
  message: { maxWidth: '100%', marginTop: 6, textAlign: 'center' },
  actions: { minWidth: 144, maxWidth: '100%', marginTop: SPACING.xl },
});
