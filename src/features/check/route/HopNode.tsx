import Hand from 'lucide-react-native/icons/hand';
import PackageOpen from 'lucide-react-native/icons/package-open';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../../ui/colors';
import { Icon } from '../../../ui/Icon';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';
import type { HopDescription } from './describeHops';

export const NODE_WIDTH = 44;

const ICONS_WITHOUT_STATUS = { wrapper: PackageOpen, blocked: Hand, failed: X };

type HopNodeProps = { description: HopDescription; destinationColor: ColorName };

/** The pill at the start of a hop's row: its status code, or an icon if it has none. */
export function HopNode({ description: { hop, kind }, destinationColor }: HopNodeProps) {
  const colors = useColors();
  if (kind === 'pending') return <Spinner color="primary" size={24} />;

  const isOutlined = kind === 'redirect' || kind === 'wrapper';
  const fillColor = kind === 'destination' ? destinationColor : 'textSecondary';
  const contentColor = isOutlined ? 'primary' : 'onPrimary';
  const colorStyle = isOutlined
    ? { borderColor: colors.primary }
    : { borderColor: colors[fillColor], backgroundColor: colors[fillColor] };
  const hasIcon = hop.statusCode === null && kind !== 'redirect' && kind !== 'destination';

  return (
    <View style={[styles.node, colorStyle]}>
      {hasIcon ? (
        <Icon icon={ICONS_WITHOUT_STATUS[kind]} color={contentColor} size={15} />
      ) : (
        <Text variant="caption" weight="bold" color={contentColor} maxFontSizeMultiplier={1.3}>
          {hop.statusCode}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  node: {
    minWidth: NODE_WIDTH,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
