import { useState } from 'react';

import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import type { Exercise } from '@/shared/domain/training/exercise';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import { formatSets } from '../../exerciseText';

/** A row that lists `exercises` in a sheet, each leading to its page. Renders nothing without any. */
export function ExerciseLinks({ exercises }: { exercises: readonly Exercise[] }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (exercises.length === 0) {
    return null;
  }

  function openExercise(name: string) {
    setIsSheetVisible(false);
    navigation.navigate('Exercise', { name });
  }

  return (
    <>
      <ListRow
        title="Exercises"
        subtitle="Your best sets over time"
        leading={<Tile icon="trending-up" color={PALETTE.green.light} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title="Exercises" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        {exercises.map((exercise) => (
          <ListRow
            key={exercise.name}
            title={exercise.name}
            subtitle={formatSets(exercise, formatter)}
            onPress={() => openExercise(exercise.name)}
          />
        ))}
      </Sheet>
    </>
  );
}
