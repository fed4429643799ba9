import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { runWrite, useServices } from '@/features/core';
import { reorderLifeAreas } from '@/repositories/direction/lifeAreas';
import { Divider } from '@/shared/components/Divider';
import { SortableList } from '@/shared/components/SortableList';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';

import { RoadmapRow } from './RoadmapRow';

interface RoadmapProps {
  areas: LifeAreaProgress[];
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function Roadmap({ areas, scrollViewRef }: RoadmapProps) {
  const services = useServices();

  function moveArea(area: LifeAreaProgress, toIndex: number) {
    const lifeAreaIds = areas.map(({ id }) => id).filter((id) => id !== area.id);
    lifeAreaIds.splice(toIndex, 0, area.id);
    return runWrite(() => reorderLifeAreas(services, lifeAreaIds));
  }

  return (
    <SortableList
      items={areas}
      renderRow={(area, moveActions, index) => (
        <View>
          <RoadmapRow area={area} moveActions={moveActions} />
          {index < areas.length - 1 && <Divider />}
        </View>
      )}
      onMove={moveArea}
      onDragStart={() => services.adapters.haptics.playFeedback('light')}
      scrollRef={scrollViewRef}
    />
  );
}
