import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { BackupStatusLine } from '@/features/backup';
import { useLiveQuery } from '@/features/core';
import { MantraCard, useMantraStatus } from '@/features/mantra';
import { EARLIER_PAGE_SIZE, loadDayPlan } from '@/repositories/planner/plans';
import { Banner } from '@/shared/components/Banner';
import { useToastClearance } from '@/shared/components/overlays/toastStore';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { TabScreenProps } from '@/shared/types/navigation';

import { DayTasks } from '../components/today/DayTasks';
import { EarlierSection } from '../components/today/EarlierSection';
import { FirstTaskPrompt } from '../components/today/FirstTaskPrompt';
import { FocusField } from '../components/today/FocusField';
import { QuickAdd } from '../components/today/QuickAdd';
import { StatusBarBackdrop } from '../components/today/StatusBarBackdrop';
import { TodayHeader } from '../components/today/TodayHeader';
import { WeekStrip } from '../components/today/WeekStrip';
import { useAutoScroll } from '../hooks/useAutoScroll';
import { useSelectedDate } from '../hooks/useSelectedDate';

export function TodayScreen(props: TabScreenProps<'Today'>) {
  const { today } = useLocalContext();
  const { selectedDate, selectDate } = useSelectedDate(props);
  const [earlierLimit, setEarlierLimit] = useState(EARLIER_PAGE_SIZE);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const autoScroll = useAutoScroll(scrollRef);
  const toastClearance = useToastClearance();
  const query = useLiveQuery(loadDayPlan, selectedDate, today, earlierLimit);
  const mantraQuery = useMantraStatus();
  // The mantra card is above the tasks, and would shift them if it appeared later.
  const plan = mantraQuery.data || mantraQuery.hasError ? query.data : undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onLayout={autoScroll.handleViewportLayout}
        onTouchStart={() => autoScroll.setFollowsListEnd(false)}
        contentContainerStyle={[styles.content, toastClearance]}
      >
        <TodayHeader date={selectedDate} onSelectDate={selectDate} />
        <WeekStrip
          date={selectedDate}
          progress={plan?.weekProgress}
          plannedDates={plan?.plannedDates}
          onSelectDate={selectDate}
        />
        {plan ? (
          <>
            <View style={[styles.section, styles.focus]} onLayout={autoScroll.handleFocusLayout}>
              <FocusField
                date={plan.date}
                focus={plan.focus}
                onEditingChange={autoScroll.handleFocusEditingChange}
              />
            </View>
            <View style={[styles.section, styles.cards]}>
              {plan.date === today && <MantraCard query={mantraQuery} />}
              {plan.hasMissingOccurrences && (
                <Banner
                  tone="warning"
                  icon="alert-triangle"
                  message="Some repeating tasks are missing. Free up some space on your phone."
                  actions={[{ label: 'Try again', onPress: query.retry }]}
                />
              )}
            </View>
            <View style={styles.section} onLayout={autoScroll.handleListLayout}>
              {plan.hasAnyTask ? (
                <DayTasks
                  key={plan.date}
                  date={plan.date}
                  tasks={plan.tasks}
                  movedTasks={plan.movedTasks}
                  hasEarlierTasks={plan.earlierTasks.length > 0}
                  scrollRef={scrollRef}
                />
              ) : (
                <FirstTaskPrompt date={plan.date} />
              )}
            </View>
            <View style={[styles.section, styles.footer]}>
              <BackupStatusLine />
              <EarlierSection
                tasks={plan.earlierTasks}
                hasMore={plan.hasMoreEarlierTasks}
                onShowMore={() => setEarlierLimit(earlierLimit + EARLIER_PAGE_SIZE)}
              />
            </View>
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </Animated.ScrollView>
      <QuickAdd date={selectedDate} onAdd={autoScroll.setFollowsListEnd} />
      <StatusBarBackdrop scrollRef={scrollRef} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: SPACING.md },
  section: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
  focus: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  cards: { gap: SPACING.sm },
});
