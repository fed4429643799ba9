import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RestoreBackupButton } from '@/features/backup';
import { useLiveQuery } from '@/features/core';
import { loadHasRecords } from '@/repositories/backup/recordCounts';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';
import { SPACING } from '@/shared/constants/layout';
import type { LocalDate } from '@/shared/domain/localDate';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** Below this window height, the full-size prompt would end behind the quick add field. */
const MIN_FULL_SIZE_HEIGHT = 640;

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
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <View style={{ paddingTop: isCompact ? SPACING.xs : SPACING.xl }}>
      <Text role="heading" variant="heading" isCentered>
        A clear day
      </Text>
      <Text color="textSecondary" isCentered>
        {/* The offers that say this in full are below the fold of a short window. */}
        {isCompact && isFreshInstall
          ? 'Tasks, runs, notes: each is optional.'
          : 'Start with one thing that matters.'}
      </Text>
      <Button
        label="Add your first task"
        icon="plus"
        size={isCompact ? 'regular' : 'large'}
        onPress={() => navigation.navigate('TaskEditor', { dueDate: date })}
        style={styles.action}
      />
      {isFreshInstall && <FirstLaunchOffers />}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'center', marginTop: SPACING.md },
  offers: { gap: SPACING.md, marginTop: SPACING.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
