import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { RADII, SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const STEP_NUMBERS = [1, 2, 3];

interface ReviewStepProps {
  stepNumber: number;
  overline: string;
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the steps that follow the week's figures. */
export function ReviewStep({ stepNumber, overline, title, footer, children }: ReviewStepProps) {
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
          <View key={number} style={[styles.step, number <= stepNumber && styles.reached]} />
        ))}
      </View>
      <ScrollContent>
        <View style={styles.titles}>
          <Text variant="overline" color="accentText">
            {overline}
          </Text>
          <Text role="heading" variant="display">
            {title}
          </Text>
        </View>
        {children}
      </ScrollContent>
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
  reached: { backgroundColor: colors.accentText },
  titles: { marginBottom: -SPACING.sm },
}));
