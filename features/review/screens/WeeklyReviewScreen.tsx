import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '@/features/core';
import { loadWeeklyReview } from '@/repositories/review/weeklyReview';
import { Button } from '@/shared/components/Button';
import { PeriodStepper } from '@/shared/components/PeriodStepper';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SCREEN_GUTTER } from '@/shared/constants/layout';
import { addPeriods, getPeriodRange } from '@/shared/domain/localDate';
import { formatReflectionTitle, getReflectionNoteId } from '@/shared/domain/review/reflection';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { ReviewFrame } from '../components/ReviewFrame';
import { WeekSummary } from '../components/WeekSummary';
import { getWeekAhead } from '../weekAhead';

export function WeeklyReviewScreen({ route, navigation }: ScreenProps<'WeeklyReview'>) {
  const { today, formatter } = useLocalContext();
  const [date, setDate] = useState(route.params?.date ?? today);
  const review = useLiveQuery(loadWeeklyReview, date, today);
  const week = getPeriodRange(date, 'week');
  const weekAhead = getWeekAhead(week, today);
  const hasEnded = week.endDate < today;
  const rangeText = formatter.formatDateRange(week);

  function openReflection() {
    navigation.navigate('NoteEditor', {
      noteId: getReflectionNoteId(week),
      initialTitle: formatReflectionTitle(week, formatter),
    });
  }

  return (
    <ReviewFrame
      stepNumber={1}
      footer={
        <Button
          label={weekAhead.startDate > today ? 'Plan next week' : 'Plan this week'}
          size="large"
          onPress={() => navigation.navigate('UnfinishedTasks', { weekAhead })}
        />
      }
    >
      <View style={styles.stepper}>
        <PeriodStepper
          period="week"
          title={hasEnded ? rangeText : `${rangeText}, so far`}
          hasNext={hasEnded}
          onStep={(weekCount) => setDate(addPeriods(date, weekCount, 'week'))}
        />
      </View>
      <ScrollContent>
        {review.data ? (
          <>
            <WeekSummary review={review.data} />
            <Button
              label={review.data.hasReflection ? 'Open your reflection' : 'Write a reflection'}
              icon="edit-3"
              variant="tonal"
              onPress={openReflection}
            />
          </>
        ) : (
          <QueryFallback query={review} />
        )}
      </ScrollContent>
    </ReviewFrame>
  );
}

const styles = StyleSheet.create({ stepper: { paddingHorizontal: SCREEN_GUTTER } });
