import { StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import { BackupsRow, ExportRow } from '@/features/backup';
import { useLiveQuery } from '@/features/core';
import { ACTIVE_RUN_MESSAGE, loadHasActiveRun } from '@/repositories/backup/activeRun';
import { Banner } from '@/shared/components/Banner';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import type { ScreenProps } from '@/shared/types/navigation';

import { PreferenceRows } from '../components/PreferenceRows';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  // This only spares the user a tap: the export and the restore check for themselves.
  const hasActiveRun = useLiveQuery(loadHasActiveRun).data === true;
  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <View style={styles.section}>
          <SectionHeader title="Preferences" />
          <PreferenceRows />
        </View>
        <View style={styles.section}>
          <SectionHeader title="Your data" />
          {hasActiveRun && (
            <Banner
              tone="warning"
              icon="activity"
              title="A run is in progress"
              message={ACTIVE_RUN_MESSAGE}
            />
          )}
          <RowGroup>
            <BackupsRow />
            <ExportRow title="Export all data" isDisabled={hasActiveRun} />
            <ListRow
              title="Restore from a file"
              leading={<Tile icon="download" color={PALETTE.blue.light} />}
              isDisabled={hasActiveRun}
              onPress={() => navigation.navigate('Restore')}
            />
            <ListRow
              title="Recently deleted"
              leading={<Tile icon="rotate-ccw" color={PALETTE.amber.light} />}
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </RowGroup>
          <Text variant="caption" color="textSecondary">
            Moving to a new phone? Your data won’t follow by itself, because it’s left out of the
            phone’s own backup. Turn on Backups or export a file here, then tap “Restore a backup”
            on the new phone.
          </Text>
        </View>
        <RowGroup>
          <ListRow
            title="Erase all data"
            titleColor="danger"
            leading={<Tile icon="trash-2" color={PALETTE.rose.light} />}
            onPress={() => navigation.navigate('Erase')}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary" isCentered>
          {`Daystride ${appConfig.expo.version}`}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
