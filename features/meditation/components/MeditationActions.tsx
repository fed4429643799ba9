import { IconButton } from '@/shared/components/IconButton';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

export function MeditationActions() {
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="plus"
      accessibilityLabel="Add session"
      onPress={() => navigation.navigate('MeditationSessionEditor', {})}
    />
  );
}
