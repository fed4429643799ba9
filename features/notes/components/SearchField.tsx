import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { TextInput } from '@/shared/components/TextInput';
import { RADII, SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        accessibilityLabel="Search notes"
        placeholder="Search notes"
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          accessibilityLabel="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  input: { flex: 1, minHeight: 48 },
}));
