import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/shared/constants/colors';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';

import { Text } from './Text';

interface TabHeaderProps {
  overline: string;
  overlineColor?: ColorName;
  title: string;
  /** `IconButton`s at the right. */
  children?: ReactNode;
}

/** The header of a tab. Includes the top safe area inset. */
export function TabHeader({
  overline,
  overlineColor = 'accentText',
  title,
  children,
}: TabHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <View style={styles.titles}>
        <Text
          variant="overline"
          color={overlineColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {overline}
        </Text>
        {/* A larger weekday would overlap the sun of the Today header. */}
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
});
