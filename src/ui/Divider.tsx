import { View } from 'react-native';

import { useColors } from './theme';

export function Divider({ inset = 0 }: { inset?: number }) {
  const colors = useColors();
  return <View style={{ height: 1, marginStart: inset, backgroundColor: colors.divider }} />;
}
