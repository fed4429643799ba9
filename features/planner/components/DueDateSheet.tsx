import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { DateSheet } from '@/shared/components/calendar/DateSheet';
import type { LocalDate } from '@/shared/domain/localDate';

interface DueDateSheetProps {
  title: string;
  isVisible: boolean;
  /** Null is Someday. */
  value: LocalDate | null;
  /** Omits Someday. */
  isDateRequired?: boolean;
  onChange: (date: LocalDate | null) => void;
  onClose: () => void;
}

/** Picks a day for a task, or Someday, and closes. */
export function DueDateSheet({ isDateRequired, ...props }: DueDateSheetProps) {
  function selectSomeday() {
    props.onClose();
    props.onChange(null);
  }

  return (
    <DateSheet {...props}>
      {!isDateRequired && (
        <Button
          label="Someday"
          variant={props.value === null ? 'tonal' : 'neutral'}
          onPress={selectSomeday}
          style={styles.shortcut}
        />
      )}
    </DateSheet>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
