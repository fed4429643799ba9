import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { BottomBar } from './BottomBar';
import { IconButton, RouteGroundContext } from './IconButton';
import { Text } from './Text';

interface StackScreenProps {
  title: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  /** Draws the header in white on `routeGround`, which the route below it continues. */
  isAboveRoute?: boolean;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** Controls that stay at the bottom of the screen. */
  footer?: ReactNode;
  /** A `ScrollContent` or a list. */
  children: ReactNode;
}

/** A covered screen stays mounted, and must not set the style of the status bar. */
function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

/** The frame of a screen above the tabs. Keeps its content inside the safe area. */
export function StackScreen(props: StackScreenProps) {
  const { title, isModal, isAboveRoute = false, actions, footer, children } = props;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sideStyle = [styles.side, isModal && styles.modalSide];
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {isAboveRoute && <LightStatusBar />}
      <RouteGroundContext value={isAboveRoute}>
        <View
          style={[
            styles.header,
            { paddingTop: insets.top + SPACING.sm },
            isAboveRoute && { backgroundColor: colors.routeGround },
          ]}
        >
          <View style={sideStyle}>
            <IconButton
              icon={isModal ? 'x' : 'arrow-left'}
              accessibilityLabel={isModal ? 'Close' : 'Back'}
              onPress={() => navigation.isFocused() && navigation.goBack()}
            />
          </View>
          <Text
            role="heading"
            variant="subheading"
            color={isAboveRoute ? 'onImage' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={[sideStyle, styles.actions]}>{actions}</View>
        </View>
      </RouteGroundContext>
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
    paddingBottom: SPACING.sm,
  },
  // Equal sides keep the title centred, and give way to a long one down to their buttons' width.
  side: { flex: 1, minWidth: TARGET_SIZE, flexDirection: 'row', gap: SPACING.sm },
  modalSide: { minWidth: TARGET_SIZE + SPACING.xxl },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
  footer: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
