import { StyleSheet, View } from 'react-native';

import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';

type SettingRowProps = {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  horizontalPadding?: number;
};

/** A labelled switch. The whole row is the control, so that its target exceeds 44 pt. */
export function SettingRow({
  title,
  description,
  isOn,
  onChange,
  horizontalPadding = SPACING.lg,
}: SettingRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={[styles.row, { paddingHorizontal: horizontalPadding }]}
    >
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {description !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
});
