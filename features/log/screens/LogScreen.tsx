import { StyleSheet, View } from 'react-native';

import { MantraActions, MantraSegment } from '@/features/mantra';
import { MeditationActions, MeditationSegment } from '@/features/meditation';
import { TrainingActions, TrainingSegment } from '@/features/training';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TabHeader } from '@/shared/components/TabHeader';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { TabScreenProps } from '@/shared/types/navigation';

const SEGMENT_OPTIONS = [
  { value: 'training', label: 'Training' },
  { value: 'meditation', label: 'Calm' },
  { value: 'mantra', label: 'Mantra' },
] as const;

const SEGMENT_COMPONENTS = {
  training: { Actions: TrainingActions, Content: TrainingSegment },
  meditation: { Actions: MeditationActions, Content: MeditationSegment },
  mantra: { Actions: MantraActions, Content: MantraSegment },
};

export function LogScreen({ route, navigation }: TabScreenProps<'Log'>) {
  const segment = route.params?.segment ?? 'training';
  const { Actions, Content } = SEGMENT_COMPONENTS[segment];
  return (
    <View style={styles.screen}>
      <TabHeader overline="Body and mind" title="Log">
        <Actions />
      </TabHeader>
      <View style={styles.segments}>
        <SegmentedControl
          accessibilityLabel="Log"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      <Content />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  segments: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
});
