import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';

type NoticeCardProps = {
  tone: 'primary' | 'caution' | 'danger';
  icon: LucideIcon;
  title: string;
  /** Shown at the end of the title row. */
  trailingIcon?: LucideIcon;
  children?: ReactNode;
};

/** A coloured card with an icon and a title: a warning, or a note on why the check stopped. */
export function NoticeCard({ tone, icon, title, trailingIcon, children }: NoticeCardProps) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.texts}>
        <Text weight="semibold" color={tone}>
          {title}
        </Text>
        {children}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
});
