import { StyleSheet, View } from 'react-native';

import { RestoreBackupButton } from '@/features/backup';
import { useLiveQuery } from '@/features/core';
import { loadHasRecords } from '@/repositories/backup/recordCounts';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import type { LocalDate } from '@/shared/domain/localDate';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** Says what the app is for, and offers the other ways to begin. */
function FirstLaunchOffers() {
  const navigation = useStackNavigation();
  return (
    <View style={styles.offers}>
      <Divider />
      <Text variant="detail" color="textSecondary" isCentered>
        Daystride keeps your days, runs, training and notes on this phone. Every area is optional.
      </Text>
      <View>
        <View style={styles.buttons}>
          <Button
            label="Go for a run"
            icon="activity"
            variant="neutral"
            onPress={() => navigation.navigate('RunSetup', {})}
            style={styles.button}
          />
          <Button
            label="Import runs"
            icon="download"
            variant="neutral"
            onPress={() => navigation.navigate('RunImport')}
            style={styles.button}
          />
        </View>
        <RestoreBackupButton />
      </View>
    </View>
  );
}

/** Takes the place of the task list until the user has a task. */
export function FirstTaskPrompt({ date }: { date: LocalDate }) {
  const navigation = useStackNavigation();
  const isFreshInstall = useLiveQuery(loadHasRecords).data === false;
  return (
    <View style={styles.prompt}>
      <Text role="heading" variant="heading" isCentered>
        A clear day
      </Text>
      <Text color="textSecondary" isCentered>
        Start with one thing that matters.
      </Text>
      <Button
        label="Add your first task"
        icon="plus"
        size="large"
        onPress={() => navigation.navigate('TaskEditor', { dueDate: date })}
        style={styles.action}
      />
      {isFreshInstall && <FirstLaunchOffers />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingTop: SPACING.xl },
  action: { alignSelf: 'center', marginTop: SPACING.md },
  offers: { gap: SPACING.md, marginTop: SPACING.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
