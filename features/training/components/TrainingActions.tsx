import { IconButton } from '@/shared/components/IconButton';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

export function TrainingActions() {
  const navigation = useStackNavigation();
  return (
    <>
      <IconButton
        icon="tag"
        accessibilityLabel="Categories"
        onPress={() => navigation.navigate('ExerciseCategories')}
      />
      <IconButton
        icon="plus"
        variant="primary"
        accessibilityLabel="Add training"
        onPress={() => navigation.navigate('ExerciseEntryEditor', {})}
      />
    </>
  );
}
