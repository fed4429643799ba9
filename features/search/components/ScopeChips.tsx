import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SCREEN_GUTTER, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { SearchScope } from '@/shared/domain/search/searchResult';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const OPTIONS: { scope: SearchScope; label: string }[] = [
  { scope: 'all', label: 'All' },
  { scope: 'tasks', label: 'Tasks' },
  { scope: 'notes', label: 'Notes' },
  { scope: 'runs', label: 'Runs' },
  { scope: 'log', label: 'Log' },
];

interface ScopeChipsProps {
  value: SearchScope;
  onChange: (scope: SearchScope) => void;
}

export function ScopeChips({ value, onChange }: ScopeChipsProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Search in" style={styles.chips}>
      {OPTIONS.map(({ scope, label }) => (
        <Touchable
          key={scope}
          role="radio"
          aria-checked={scope === value}
          accessibilityLabel={label}
          onPress={() => onChange(scope)}
          style={[styles.chip, scope === value && styles.selected]}
        >
          <Text variant="label" color={scope === value ? 'accentText' : 'text'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: SCREEN_GUTTER },
  chip: {
    flexGrow: 1,
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
