import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@/shared/components/ScrollContent';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';

import { ReviewFrame } from '../ReviewFrame';

interface ReviewStepProps {
  stepNumber: number;
  overline: string;
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A step that follows the week's figures, with its title above its scrolling content. */
export function ReviewStep({ stepNumber, overline, title, footer, children }: ReviewStepProps) {
  return (
    <ReviewFrame stepNumber={stepNumber} footer={footer}>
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
    </ReviewFrame>
  );
}

const styles = StyleSheet.create({ titles: { marginBottom: -SPACING.sm } });
