import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';

import { BottomBar } from './BottomBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackScreenProps {
  title: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** Controls that stay at the bottom of the screen. */
  footer?: ReactNode;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

/** The frame of a screen above the tabs. Keeps its content inside the safe area. */
export function StackScreen({ title, isModal, actions, footer, children }: StackScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <View style={styles.side}>
          <IconButton
            icon={isModal ? 'x' : 'arrow-left'}
            accessibilityLabel={isModal ? 'Close' : 'Back'}
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
        </View>
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.actions]}>{actions}</View>
      </View>
      <View style={styles.screen}>{children}</View>
      {footer ? <BottomBar style={styles.footer}>{footer}</BottomBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  side: { minWidth: TARGET_SIZE + SPACING.xxl, flexDirection: 'row', gap: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
  footer: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
