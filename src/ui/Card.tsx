import { View, type ViewProps } from 'react-native';

import { createStylesHook } from './theme';
import { RADIUS, SPACING } from './tokens';

type CardProps = ViewProps & {
  /** `padded` holds content, `list` holds rows that pad themselves, `form` holds controls. */
  variant?: 'padded' | 'list' | 'form';
  /** Adds the shadow of a card that overlaps a header. */
  isRaised?: boolean;
};

export function Card({ variant = 'padded', isRaised = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, styles[variant], isRaised && styles.raised, style]} />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card },
  padded: { padding: SPACING.lg },
  list: { overflow: 'hidden' },
  form: { padding: SPACING.md, gap: 10, borderRadius: RADIUS.sheet },
  raised: { boxShadow: `0 8px 24px ${colors.shadow}` },
}));
