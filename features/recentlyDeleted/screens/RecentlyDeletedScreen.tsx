import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { runWrite, useLiveQuery, useServices, useSettings } from '@/features/core';
import {
  deleteRecordsPermanently,
  loadDeletedRecords,
} from '@/repositories/recentlyDeleted/deletedRecords';
import { restoreDeletedRecord } from '@/repositories/recentlyDeleted/restoreDeletedRecord';
import { Divider } from '@/shared/components/Divider';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { confirmDestructiveAction } from '@/shared/components/overlays/dialogStore';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { showToast } from '@/shared/components/overlays/toastStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { RecyclerList } from '@/shared/components/RecyclerList';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import {
  RETENTION_DAYS,
  type DeletedRecordListItem,
} from '@/shared/domain/recentlyDeleted/deletedRecord';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { truncateText } from '@/shared/utils/text';

import { DeletedRecordRow } from '../components/DeletedRecordRow';
import { describeDeletedRecord, ENTITY_STYLES } from '../describeDeletedRecord';

const TITLE = 'Recently deleted';
const EXPLANATION = `Notes, tasks, runs, training and meditations that you delete stay here for ${RETENTION_DAYS} days.`;
const MAX_SHEET_TITLE_LENGTH = 60;

function shortenTitle(title: string): string {
  const start = truncateText(title, MAX_SHEET_TITLE_LENGTH);
  return start === title ? title : `${start.trimEnd()}…`;
}

export function RecentlyDeletedScreen() {
  const services = useServices();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const query = useLiveQuery(loadDeletedRecords);
  // The record outlives the sheet's visibility, so that the sheet keeps its title while it closes.
  const [selectedRecord, setSelectedRecord] = useState<DeletedRecordListItem | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(record: DeletedRecordListItem) {
    setSelectedRecord(record);
    setIsSheetVisible(true);
  }

  async function restoreRecord({ id, entityName }: DeletedRecordListItem) {
    setIsSheetVisible(false);
    if (await runWrite(() => restoreDeletedRecord(services, id))) {
      showToast(`${ENTITY_STYLES[entityName].label} restored`);
    }
  }

  async function confirmDeletion(records: readonly DeletedRecordListItem[]) {
    setIsSheetVisible(false);
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete ${formatter.formatCount(records.length, 'item')} for good?`,
      message: 'This can’t be undone. Earlier backups keep their own copy.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      const ids = records.map(({ id }) => id);
      await runWrite(() => deleteRecordsPermanently(services, ids));
    }
  }

  const records = query.data;
  if (!records?.length) {
    return (
      <StackScreen title={TITLE}>
        <ScrollContent>
          {records ? (
            <EmptyState motif="backup" title="Nothing here" message={EXPLANATION} />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollContent>
      </StackScreen>
    );
  }

  const deleteAllButton = (
    <IconButton
      icon="trash-2"
      accessibilityLabel="Delete all now"
      onPress={() => void confirmDeletion(records)}
    />
  );
  return (
    <StackScreen title={TITLE} actions={deleteAllButton}>
      <RecyclerList
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeletedRecordRow record={item} onPress={openSheet} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="detail" color="textSecondary" style={styles.explanation}>
            {EXPLANATION}
          </Text>
        }
        contentContainerStyle={styles.list}
      />
      {selectedRecord && (
        <Sheet
          title={shortenTitle(describeDeletedRecord(selectedRecord, units, formatter).title)}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        >
          <ListRow
            title="Restore"
            leading={<Tile icon="rotate-ccw" color={PALETTE.green.light} />}
            trailing={null}
            onPress={() => void restoreRecord(selectedRecord)}
          />
          <ListRow
            title="Delete now"
            titleColor="danger"
            leading={<Tile icon="trash-2" color={PALETTE.rose.light} />}
            trailing={null}
            onPress={() => void confirmDeletion([selectedRecord])}
          />
        </Sheet>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
});
