import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';

import { SummaryButton } from './SummaryButton';

type IconRowProps = ComponentProps<typeof SummaryButton> & { icon: IconName };

/** A row that cannot be checked off. Its icon takes the position of a task row's checkbox. */
export function IconRow({ icon, ...buttonProps }: IconRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color="accentText" />
      </View>
      <SummaryButton {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: SPACING.xxl, marginRight: (TARGET_SIZE - SPACING.xxl) / 2, alignItems: 'center' },
});
