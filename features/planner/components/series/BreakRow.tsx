import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useExclusiveWrite, useServices } from '@/features/core';
import { setSeriesBreak } from '@/repositories/planner/series';
import { Button } from '@/shared/components/Button';
import { DateSheet } from '@/shared/components/calendar/DateSheet';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { formatDateInSentence } from '../../formatDateInSentence';

interface BreakRowProps {
  seriesId: string;
  skipUntil: LocalDate | null;
  /** A break cannot outlast the series. */
  endDate: LocalDate | null;
}

/** Starts, changes or ends a series' break. */
export function BreakRow({ seriesId, skipUntil, endDate }: BreakRowProps) {
  const services = useServices();
  const runExclusiveWrite = useExclusiveWrite();
  const { today, formatter } = useLocalContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const tomorrow = addDays(today, 1);
  const shortcutDates = [tomorrow, addDays(today, DAYS_PER_WEEK)];

  function saveBreak(date: LocalDate | null) {
    setIsSheetVisible(false);
    void runExclusiveWrite(() => setSeriesBreak(services, seriesId, date));
  }

  return (
    <>
      <ListRow
        title={skipUntil ? 'On a break' : 'Take a break'}
        subtitle={
          skipUntil
            ? `Until ${formatDateInSentence(skipUntil, formatter)}. Your streak is kept.`
            : 'Skip it until a day you choose'
        }
        leading={<Tile icon="pause" color={PALETTE.amber.light} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <DateSheet
        title="Start again on"
        isVisible={isSheetVisible}
        value={skipUntil}
        minDate={tomorrow}
        maxDate={endDate ?? undefined}
        shortcutDates={shortcutDates.filter((date) => date <= (endDate ?? date))}
        onChange={saveBreak}
        onClose={() => setIsSheetVisible(false)}
      >
        {skipUntil && (
          <Button
            label="End the break"
            variant="neutral"
            onPress={() => saveBreak(null)}
            style={styles.shortcut}
          />
        )}
      </DateSheet>
    </>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
