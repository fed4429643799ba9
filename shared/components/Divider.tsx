import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }} />;
}
