import { useEffect } from 'react';

import { combineQueries, useLiveQuery, usePagedQuery } from '@/features/core';
import { loadLifeAreaOverview, loadLifeAreaTasks } from '@/repositories/direction/lifeAreaTasks';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { QueryFallback } from '@/shared/components/QueryFallback';
import { StackScreen } from '@/shared/components/StackScreen';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import type { ScreenProps } from '@/shared/types/navigation';

import { LifeAreaTaskList } from '../components/LifeAreaTaskList';

const SCREEN_TITLE = 'Life area';

export function LifeAreaScreen({ route, navigation }: ScreenProps<'LifeArea'>) {
  const { lifeAreaId } = route.params;
  const { today } = useLocalContext();
  const overview = useLiveQuery(loadLifeAreaOverview, lifeAreaId, today);
  const tasks = usePagedQuery(loadLifeAreaTasks, lifeAreaId);

  const isDeleted = overview.data === null;
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (!overview.data || !tasks.data) {
    return (
      <StackScreen title={SCREEN_TITLE}>
        <QueryFallback query={combineQueries([overview, tasks])} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={SCREEN_TITLE}
      actions={
        <IconButton
          icon="edit-2"
          accessibilityLabel="Edit life area"
          onPress={() => navigation.navigate('LifeAreaEditor', { lifeAreaId })}
        />
      }
      footer={
        <Button
          label="Add task"
          icon="plus"
          size="large"
          onPress={() => navigation.navigate('TaskEditor', { lifeAreaId })}
        />
      }
    >
      <LifeAreaTaskList overview={overview.data} tasks={tasks.data} onEndReached={tasks.loadMore} />
    </StackScreen>
  );
}
