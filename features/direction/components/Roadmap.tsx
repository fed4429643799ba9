import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { runWrite, useServices } from '@/features/core';
import { reorderLifeAreas } from '@/repositories/direction/lifeAreas';
import { DeferredRows } from '@/shared/components/DeferredRows';
import { Divider } from '@/shared/components/Divider';
import { DRAG_DELAY_MS, getReorderProps } from '@/shared/components/reorderProps';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';

import { RoadmapRow } from './RoadmapRow';

interface RoadmapProps {
  areas: LifeAreaProgress[];
  /** The enclosing scroll view, which scrolls while a row is dragged near its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function Roadmap({ areas, scrollViewRef }: RoadmapProps) {
  const services = useServices();
  // Deferred, so that a tab switch does not wait for the grid to render.
  const isFocused = useDeferredValue(useIsFocused());
  // The grid keeps a dropped order by itself. After a failed write, a new key restores the stored one.
  const [failureCount, setFailureCount] = useState(0);

  async function moveArea(fromIndex: number, toIndex: number) {
    const area = areas[fromIndex];
    if (!area || fromIndex === toIndex) {
      return;
    }
    const lifeAreaIds = areas.filter((other) => other !== area).map(({ id }) => id);
    lifeAreaIds.splice(toIndex, 0, area.id);
    if (await runWrite(() => reorderLifeAreas(services, lifeAreaIds))) {
      AccessibilityInfo.announceForAccessibility(`${area.name}, ${toIndex + 1} of ${areas.length}`);
    } else {
      setFailureCount((count) => count + 1);
    }
  }

  function renderRow(area: LifeAreaProgress, index: number) {
    const moveRow = (toIndex: number) => void moveArea(index, toIndex);
    return (
      <View key={area.id}>
        <RoadmapRow area={area} reorderProps={getReorderProps(index, areas.length, moveRow)} />
        {index < areas.length - 1 && <Divider />}
      </View>
    );
  }

  return (
    <DeferredRows items={areas} renderInitialRows={(items) => items.map(renderRow)}>
      <Sortable.Grid
        key={failureCount}
        data={areas}
        keyExtractor={(area) => area.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        sortEnabled={areas.length > 1}
        onDragStart={() => services.adapters.haptics.playFeedback('light')}
        onDragEnd={({ fromIndex, toIndex }) => void moveArea(fromIndex, toIndex)}
        scrollableRef={scrollViewRef}
        // Auto-scroll runs a callback on every frame, even without a drag.
        autoScrollEnabled={isFocused}
        dragActivationDelay={DRAG_DELAY_MS}
        overDrag="vertical"
        activeItemScale={1.04}
        activeItemShadowOpacity={0}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
      />
    </DeferredRows>
  );
}
