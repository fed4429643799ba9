import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, TARGET_SIZE } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const CIRCLE_SIZE = 34;

interface RowActionProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A small round button at the end of a task row. */
export function RowAction({ icon, accessibilityLabel, onPress }: RowActionProps) {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.target}>
      <View style={styles.circle}>
        <Icon name={icon} size={16} color="accentText" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
}));
