import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/shared/components/Field';
import { SPACING } from '@/shared/constants/layout';

import type { DevTools } from '../devTools';

export interface SectionProps {
  devTools: DevTools;
  onClose: () => void;
}

/** A titled, wrapping row of buttons. */
export function MenuSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Field label={title}>
        <View style={styles.buttons}>{children}</View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
