import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const TABS = [
  { routeName: 'index', label: 'Check', icon: Route },
  { routeName: 'qr', label: 'QR', icon: QrCode },
  { routeName: 'blog', label: 'Blog', icon: BookOpen },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab(routeName: string) {
    // useScrollToTop listens for this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View style={styles.iconArea}>
              {isSelected && <View style={styles.indicator} />}
              <Icon icon={icon} color={color} size={22} />
            </View>
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const INDICATOR_SIZE = { width: 60, height: 30 };

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9 },
  iconArea: { ...INDICATOR_SIZE, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    ...INDICATOR_SIZE,
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
