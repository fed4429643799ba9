import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import type { LocalDate } from '@/shared/domain/localDate';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

interface AddTaskRowProps {
  area: LifeArea;
  subtitle?: string;
  /** The new task's date. Default: today. */
  dueDate?: LocalDate;
}

export function AddTaskRow({
  area: { id, name, color, icon },
  subtitle,
  dueDate,
}: AddTaskRowProps) {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<Tile icon={icon} name={name} color={color} />}
      trailing={
        <Button
          label="Add task"
          accessibilityLabel={`Add task to ${name}`}
          variant="tonal"
          onPress={() => navigation.navigate('TaskEditor', { lifeAreaId: id, dueDate })}
        />
      }
    />
  );
}
