import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={index} />, row],
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
