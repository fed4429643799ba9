import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { usePressGuard } from '@/shared/hooks/usePressGuard';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { ErrorBoundary } from '../ErrorBoundary';
import { IconButton } from '../IconButton';
import { QueryFallback } from '../QueryFallback';
import { Text } from '../Text';
import { registerOpenSheet } from './sheetStore';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Rendered in a portal, outside the screen's navigation context. Must not hold a text input. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { close } = useBottomSheet();
  const handlePress = usePressGuard(() => close());
  return (
    <BottomSheetBackdrop
      {...props}
      // The library's own tap gesture would close the sheet on the second tap of a double tap.
      pressBehavior="none"
      // Screen readers use the Close button: the backdrop is not a control.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={handlePress}
      />
    </BottomSheetBackdrop>
  );
}

// The library's default background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function MountedSheet({ title, isVisible, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // The library never presents a modal again after `dismiss` is called while it is closed.
  const isPresentedRef = useRef(false);
  useAndroidBack(isVisible, onClose);

  useEffect(() => {
    if (!isVisible) {
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        modalRef.current?.dismiss();
      }
      return;
    }
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modalRef.current?.present();
    return registerOpenSheet();
  }, [isVisible]);

  /** Reports a swipe or a backdrop tap, but not the dismissal that `isVisible` caused. */
  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          collapsable={false}
          role="dialog"
          aria-label={title}
          aria-hidden={!isVisible}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
            !isVisible && styles.closing,
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" accessibilityLabel="Close" variant="plain" onPress={onClose} />
          </View>
          {/* The portal takes the content out of its screen's boundary. */}
          <ErrorBoundary
            renderFallback={(retry) => <QueryFallback query={{ hasError: true, retry }} />}
          >
            {children}
          </ErrorBoundary>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet. It mounts nothing until it first opens, which keeps its screen quick to open. */
export function Sheet(props: SheetProps) {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isVisible && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened && <MountedSheet {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADII.card + SPACING.xs,
    borderTopRightRadius: RADII.card + SPACING.xs,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: SPACING.xs,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.switchOff,
  },
  content: { paddingHorizontal: SCREEN_GUTTER },
  // A second tap during the closing animation would repeat the action.
  closing: { pointerEvents: 'none' },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: SPACING.xs },
  title: { flex: 1, marginVertical: SPACING.sm },
}));
