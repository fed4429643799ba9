import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { RADII, SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const STEP_NUMBERS = [1, 2, 3];

interface ReviewFrameProps {
  stepNumber: number;
  footer: ReactNode;
  children: ReactNode;
}

/** The header, progress bar and footer of each step of the weekly review. */
export function ReviewFrame({ stepNumber, footer, children }: ReviewFrameProps) {
  const styles = useStyles();
  return (
    <StackScreen
      title="Weekly review"
      actions={
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {`${stepNumber} of ${STEP_NUMBERS.length}`}
        </Text>
      }
      footer={footer}
    >
      <View aria-hidden style={styles.steps}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.step, number <= stepNumber && styles.filledStep]} />
        ))}
      </View>
      {children}
    </StackScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: {
    flexDirection: 'row',
    gap: SPACING.xs + 2,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.xs + 2,
  },
  step: { flex: 1, height: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.border },
  filledStep: { backgroundColor: colors.accentText },
}));
