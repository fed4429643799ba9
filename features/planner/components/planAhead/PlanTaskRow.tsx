import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER } from '@/shared/constants/layout';

import { SwipeableTaskRow } from '../SwipeableTaskRow';

/** A swipeable row that extends over the gutters of a `PlanList`. */
export function PlanTaskRow(props: ComponentProps<typeof SwipeableTaskRow>) {
  return (
    <View style={styles.row}>
      <SwipeableTaskRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SCREEN_GUTTER } });
