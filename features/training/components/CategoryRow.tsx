import { StyleSheet, View } from 'react-native';

import type { CategoryUsage } from '@/repositories/training/categories';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Tile } from '@/shared/components/Tile';
import { SPACING } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

interface CategoryRowProps {
  category: CategoryUsage;
  onEdit: () => void;
  onDelete: () => void;
}

export function CategoryRow({ category, onEdit, onDelete }: CategoryRowProps) {
  const { formatter } = useLocalContext();
  const { name, color, entryCount } = category;
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={name}
          subtitle={formatter.formatCount(entryCount, 'entry', 'entries')}
          leading={<Tile icon={category.icon} name={name} color={color} />}
          trailing={<Icon name="edit-2" />}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon="trash-2"
        variant="plain"
        accessibilityLabel={`Delete ${name}`}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
});
