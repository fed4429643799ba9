import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/layout';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A form control with its visible label above and its error below. */
export function Field({ label, errorMessage, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
