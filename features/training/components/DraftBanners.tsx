import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { SPACING } from '@/shared/constants/layout';
import type { EntryDraft } from '@/shared/domain/training/exerciseEntry';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** Leads back to each entry that was being filled in when the app was killed. */
export function DraftBanners({ drafts }: { drafts: readonly EntryDraft[] }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  return drafts.map(({ id, fields: { dateTime, exercises } }) => (
    <View key={id} style={styles.banner}>
      <Banner
        tone="accentText"
        icon="edit-3"
        title="An entry isn’t saved yet"
        message={[
          `${formatter.formatRelativeDate(dateTime.date, 'short')}, ${formatter.formatTime(dateTime.minuteOfDay)}`,
          ...(exercises.length > 0 ? [formatter.formatCount(exercises.length, 'exercise')] : []),
        ].join(' · ')}
        actions={[
          {
            label: 'Continue',
            onPress: () => navigation.navigate('ExerciseEntryEditor', { entryId: id }),
          },
        ]}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.sm },
});
