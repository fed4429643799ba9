import { DurationRow } from '@/shared/components/DurationRow';
import { Tile } from '@/shared/components/Tile';
import type { ExerciseEntryItem } from '@/shared/domain/training/exerciseEntry';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

/** Opens the entry's editor. */
export function ExerciseEntryRow({ entry }: { entry: ExerciseEntryItem }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const { id, categoryName, categoryColor, at, utcOffsetMinutes, minutes, count, note } = entry;
  return (
    <DurationRow
      title={categoryName}
      leading={<Tile icon={entry.categoryIcon} name={categoryName} color={categoryColor} />}
      startTime={{ instant: at, utcOffsetMinutes }}
      details={[
        entry.exerciseNames,
        count === null ? null : formatter.formatCount(count, 'rep'),
        note,
      ]}
      minutes={minutes}
      onPress={() => navigation.navigate('ExerciseEntryEditor', { entryId: id })}
    />
  );
}
