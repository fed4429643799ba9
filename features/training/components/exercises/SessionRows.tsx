import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/features/core';
import { Button } from '@/shared/components/Button';
import { PastDateTimeField } from '@/shared/components/calendar/PastDateTimeField';
import { FieldError } from '@/shared/components/FieldError';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { RowGroup } from '@/shared/components/RowGroup';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import type { ExerciseCategory } from '@/shared/domain/training/exerciseCategory';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import type { EntryControl } from '../../entryControl';
import { CategoryPicker } from '../CategoryPicker';
import { NumberCell } from './NumberCell';

interface SessionRowsProps {
  control: EntryControl;
  categories: readonly ExerciseCategory[];
  onCreateCategory: () => void;
}

/** The entry's own fields in one card, which leaves the screen to its exercises. */
export function SessionRows({ control, categories, onCreateCategory }: SessionRowsProps) {
  const { adapters } = useServices();
  const { formatter } = useLocalContext();
  const [openSheet, setOpenSheet] = useState<'category' | 'dateTime' | null>(null);
  const { errors } = useFormState({ control });
  const { field: categoryId } = useController({ control, name: 'categoryId' });
  const { field: dateTime } = useController({ control, name: 'dateTime' });
  const category = categories.find(({ id }) => id === categoryId.value);
  const { date, minuteOfDay } = dateTime.value;
  const closeSheet = () => setOpenSheet(null);
  return (
    <View style={styles.stack}>
      <RowGroup>
        <ListRow
          title="Category"
          value={category?.name ?? 'Choose'}
          leading={
            <Tile icon={category?.icon ?? 'tag'} color={category?.color ?? PALETTE.slate.light} />
          }
          onPress={() => setOpenSheet('category')}
        />
        <ListRow
          title="Minutes"
          leading={<Tile icon="clock" color={PALETTE.blue.light} />}
          trailing={
            <NumberCell
              control={control}
              name="minutes"
              accessibilityLabel="Minutes"
              inputMode="numeric"
            />
          }
        />
        <ListRow
          title="When"
          value={`${formatter.formatRelativeDate(date, 'dayMonthShort')}, ${formatter.formatTime(minuteOfDay)}`}
          leading={<Tile icon="calendar" color={PALETTE.green.light} />}
          onPress={() => setOpenSheet('dateTime')}
        />
      </RowGroup>
      <FieldError message={(errors.categoryId ?? errors.minutes ?? errors.dateTime)?.message} />
      <Sheet title="Category" isVisible={openSheet === 'category'} onClose={closeSheet}>
        <CategoryPicker
          categories={categories}
          value={categoryId.value}
          onChange={(id) => {
            closeSheet();
            categoryId.onChange(id);
          }}
          onCreate={() => {
            closeSheet();
            onCreateCategory();
          }}
        />
      </Sheet>
      <Sheet title="When" isVisible={openSheet === 'dateTime'} onClose={closeSheet}>
        <View style={styles.sheet}>
          <PastDateTimeField
            value={dateTime.value}
            onChange={dateTime.onChange}
            TimePicker={adapters.TimePicker}
          />
          <Button label="Done" size="large" onPress={closeSheet} />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.sm }, sheet: { gap: SPACING.lg } });
