import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredSnapshot } from '@/services/backup/snapshots/listSnapshots';
import { Divider } from '@/shared/components/Divider';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';

import { describeSnapshot, formatFileSize, type LocalFormat } from '../backupText';

interface SnapshotRowsProps {
  snapshots: readonly StoredSnapshot[];
  localFormat: LocalFormat;
  isDisabled: boolean;
  onSelect: (snapshot: StoredSnapshot) => void;
}

export function SnapshotRows({ snapshots, localFormat, isDisabled, onSelect }: SnapshotRowsProps) {
  return snapshots.map((snapshot, index) => {
    const { name, location, sizeBytes } = snapshot;
    const { title, subtitle } = describeSnapshot(snapshot, localFormat);
    const detail =
      location === 'phone' ? 'On this phone' : formatFileSize(sizeBytes, localFormat.formatter);
    return (
      <Fragment key={`${location}/${name}`}>
        {index > 0 && <Divider />}
        <ListRow
          title={title}
          subtitle={subtitle}
          accessibilityLabel={[title, subtitle, detail].filter(Boolean).join(', ')}
          isDisabled={isDisabled}
          onPress={() => onSelect(snapshot)}
          trailing={
            <View style={styles.trailing}>
              <Text variant="caption" color="textSecondary" style={styles.detail}>
                {detail}
              </Text>
              <Icon name="chevron-right" size={18} color="textSecondary" />
            </View>
          }
        />
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detail: { flexShrink: 1, textAlign: 'right' },
});
