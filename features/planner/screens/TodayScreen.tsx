import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useLiveQuery } from '@/features/core';
import { MantraCard, useMantraStatus } from '@/features/mantra';
import { EARLIER_PAGE_SIZE, loadDayPlan } from '@/repositories/planner/plans';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { TabScreenProps } from '@/shared/types/navigation';

import { DayTasks } from '../components/today/DayTasks';
import { EarlierSection } from '../components/today/EarlierSection';
import { FocusField } from '../components/today/FocusField';
import { StatusBarBackdrop } from '../components/today/StatusBarBackdrop';
import { TodayHeader } from '../components/today/TodayHeader';
import { WeekStrip } from '../components/today/WeekStrip';
import { useSelectedDate } from '../hooks/useSelectedDate';

export function TodayScreen(props: TabScreenProps<'Today'>) {
  const { navigation } = props;
  const { today } = useLocalContext();
  const { selectedDate, selectDate } = useSelectedDate(props);
  const [earlierLimit, setEarlierLimit] = useState(EARLIER_PAGE_SIZE);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const query = useLiveQuery(loadDayPlan, selectedDate, today, earlierLimit);
  const mantraQuery = useMantraStatus();
  // The mantra card is above the tasks, and would shift them if it appeared later.
  const plan = mantraQuery.data || mantraQuery.hasError ? query.data : undefined;

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        ref={scrollRef}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        <TodayHeader date={selectedDate} onSelectDate={selectDate} />
        <WeekStrip date={selectedDate} progress={plan?.weekProgress} onSelectDate={selectDate} />
        {plan ? (
          <View style={styles.content}>
            <FocusField date={plan.date} focus={plan.focus} />
            {plan.date === today && <MantraCard query={mantraQuery} />}
            {plan.hasMissingOccurrences && (
              <Banner
                tone="warning"
                icon="alert-triangle"
                message="Some repeating tasks are missing. Free up some space on your phone."
              >
                <Button label="Try again" variant="neutral" onPress={query.retry} />
              </Banner>
            )}
            <DayTasks
              key={plan.date}
              date={plan.date}
              tasks={plan.tasks}
              movedTasks={plan.movedTasks}
              hasAnyTask={plan.hasAnyTask}
              isCompact={plan.earlierTasks.length > 0}
              scrollRef={scrollRef}
            />
            <EarlierSection
              tasks={plan.earlierTasks}
              hasMore={plan.hasMoreEarlierTasks}
              onShowMore={() => setEarlierLimit(earlierLimit + EARLIER_PAGE_SIZE)}
            />
            {plan.hasAnyTask && (
              <Button
                label="Repeating tasks"
                icon="repeat"
                variant="plain"
                onPress={() => navigation.navigate('PlanAhead', { segment: 'repeating' })}
              />
            )}
          </View>
        ) : (
          <QueryFallback query={query} />
        )}
      </Animated.ScrollView>
      <StatusBarBackdrop scrollRef={scrollRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
