import { useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ColorName } from '@/shared/constants/colors';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { PAN_ACTIVATION_POINTS, SPRING } from '@/shared/constants/motion';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_WIDTH = 88;
/** A swipe of this many points runs a row's only action; a shorter one springs back. */
const FULL_SWIPE_POINTS = 120;

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: Extract<ColorName, `${string}Fill`>;
  /** Resolves to true if the row is about to leave its list. Otherwise the row closes. */
  onPress: () => Promise<boolean>;
}

let lastSwipedRef: RefObject<SwipeableMethods | null> | undefined;

/** Keeps at most one row open. */
function closeOtherRow(swipeableRef: RefObject<SwipeableMethods | null>) {
  if (lastSwipedRef !== swipeableRef) {
    lastSwipedRef?.current?.close();
  }
  lastSwipedRef = swipeableRef;
}

interface ActionButtonProps {
  action: SwipeAction;
  onPress: () => void;
}

function ActionButton({ action: { label, icon, color }, onPress }: ActionButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.action, { backgroundColor: colors[color] }]}>
      <Touchable accessibilityLabel={label} onPress={onPress} style={styles.button}>
        <Icon name={icon} size={18} color="onAccent" />
        <Text
          variant="small"
          weight="semibold"
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

interface SwipeableRowProps {
  /** A change closes the row, because a list reuses rows for other items. */
  itemId: string;
  /** The swipe itself runs a single action, and reveals several as buttons. */
  actions: readonly SwipeAction[];
  /** Must offer each of `actions` as an accessibility action. */
  children: ReactNode;
}

/** A row that spans the screen, with actions behind its right edge. */
export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const onlyAction = actions.length === 1 ? actions[0] : undefined;

  useLayoutEffect(() => {
    if (openItemId !== null && openItemId !== itemId) {
      // `reset` skips the animation, and `close` ends the library's wait for a closing tap.
      swipeableRef.current?.reset();
      swipeableRef.current?.close();
    }
  }, [openItemId, itemId]);

  function startSwipe() {
    closeOtherRow(swipeableRef);
    setOpenItemId(itemId);
  }

  async function runAction(action: SwipeAction) {
    if (!(await action.onPress())) {
      swipeableRef.current?.close();
    }
  }

  // The panel keeps its width while it is empty, because the library measures it as a swipe starts.
  const renderActions = () => (
    <View style={[styles.panel, { width: onlyAction ? '100%' : actions.length * BUTTON_WIDTH }]}>
      {openItemId === itemId &&
        actions.map((action) => (
          <ActionButton key={action.label} action={action} onPress={() => void runAction(action)} />
        ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      dragOffsetFromLeft={PAN_ACTIVATION_POINTS}
      dragOffsetFromRight={-PAN_ACTIVATION_POINTS}
      // The library counts from the point where the gesture activated.
      rightThreshold={onlyAction && FULL_SWIPE_POINTS - PAN_ACTIVATION_POINTS}
      overshootRight={false}
      animationOptions={SPRING}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableOpen={() => onlyAction && void runAction(onlyAction)}
      onSwipeableClose={() => setOpenItemId(null)}
      childrenContainerStyle={styles.row}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SCREEN_GUTTER, backgroundColor: colors.background },
  // The margin keeps the colour from showing at the row's edges when its height is rounded to pixels.
  panel: { flexDirection: 'row', marginVertical: 1 },
  action: { flex: 1, alignItems: 'flex-end' },
  button: {
    flex: 1,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
  },
}));
