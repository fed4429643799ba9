import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackScreen } from '@/shared/components/StackScreen';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { addDays } from '@/shared/domain/localDate';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { RepeatingList } from '../components/planAhead/RepeatingList';
import { SomedayList } from '../components/planAhead/SomedayList';
import { UpcomingList } from '../components/planAhead/UpcomingList';

const SEGMENT_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'someday', label: 'Someday' },
  { value: 'repeating', label: 'Repeating' },
] as const;

const LISTS = { upcoming: UpcomingList, someday: SomedayList, repeating: RepeatingList };

export function PlanAheadScreen({ navigation, route }: ScreenProps<'PlanAhead'>) {
  const { today } = useLocalContext();
  const segment = route.params?.segment ?? 'upcoming';
  const List = LISTS[segment];
  const newTaskParams = {
    upcoming: { dueDate: addDays(today, 1) },
    someday: { dueDate: null },
    repeating: { repeat: { rule: 'daily' } },
  } as const;
  const addTask = () => navigation.navigate('TaskEditor', newTaskParams[segment]);
  return (
    <StackScreen
      title="Plan ahead"
      actions={
        <IconButton icon="plus" variant="primary" accessibilityLabel="New task" onPress={addTask} />
      }
    >
      <View style={styles.segments}>
        <SegmentedControl
          accessibilityLabel="List"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      <List onAddTask={addTask} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
