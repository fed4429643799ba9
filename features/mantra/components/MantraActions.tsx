import { IconButton } from '@/shared/components/IconButton';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

export function MantraActions() {
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="edit-2"
      accessibilityLabel="Edit mantra"
      onPress={() => navigation.navigate('MantraEditor')}
    />
  );
}
