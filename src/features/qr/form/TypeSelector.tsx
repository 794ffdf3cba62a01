import { useColorScheme, View } from 'react-native';

import { IconText } from '../../../ui/IconText';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { QR_TYPE_NAMES } from '../content/describeQrCode';
import type { QrType } from '../qrCode';
import { QR_TYPE_ICONS } from '../typeIcons';

const QR_TYPES: QrType[] = ['url', 'password', 'text'];
const TRACK_PADDING = 3;

type TypeSelectorProps = { selectedType: QrType; onSelect: (type: QrType) => void };

/** A segmented control. Its segments wrap when large text does not fit on one line. */
export function TypeSelector({ selectedType, onSelect }: TypeSelectorProps) {
  const styles = useStyles();
  const isDark = useColorScheme() === 'dark';
  const selectedStyle = isDark ? styles.darkSelection : styles.lightSelection;
  return (
    <View
      role="radiogroup"
      accessibilityLabel="Type of code"
      style={[styles.track, isDark && styles.darkTrack]}
    >
      {QR_TYPES.map((type) => {
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${QR_TYPE_NAMES[type]} code`}
            onPress={() => onSelect(type)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <IconText
              icon={QR_TYPE_ICONS[type]}
              gap={5}
              weight="semibold"
              color={isSelected ? 'primary' : 'textSecondary'}
            >
              {QR_TYPE_NAMES[type]}
            </IconText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  darkTrack: { backgroundColor: colors.background },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  lightSelection: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
  darkSelection: { backgroundColor: colors.primaryContainer },
}));
