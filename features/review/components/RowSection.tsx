import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/shared/components/Divider';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';

interface RowSectionProps<Item> {
  title: string;
  /** Shown at the right of the title. */
  summary?: string;
  /** Shown below the title. */
  message?: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** A titled list of rows. Renders nothing if `items` is empty. */
export function RowSection<Item extends { id: string }>({
  title,
  summary,
  message,
  items,
  renderItem,
}: RowSectionProps<Item>) {
  if (items.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader title={title}>
          {summary !== undefined && (
            <Text variant="caption" color="textSecondary" isTabular>
              {summary}
            </Text>
          )}
        </SectionHeader>
        {message !== undefined && (
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.xs, marginBottom: SPACING.xs } });
