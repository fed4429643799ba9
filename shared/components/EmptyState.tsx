import { View } from 'react-native';

import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { TimeOfDay } from '@/shared/domain/timeOfDay';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Landscape } from './Landscape';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 132;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Shown as a badge on the illustration. */
  icon?: IconName;
  timeOfDay?: TimeOfDay;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({
  title,
  message,
  icon,
  timeOfDay = 'morning',
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={styles.circle}>
          <Landscape region="square" timeOfDay={timeOfDay} />
        </View>
        {icon && (
          <View style={styles.badge}>
            <Icon name={icon} color="accentText" />
          </View>
        )}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} size="large" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  illustration: { marginBottom: SPACING.lg },
  circle: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: TARGET_SIZE + SPACING.xs,
    height: TARGET_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SPACING.xs,
    borderColor: colors.background,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.lg, minWidth: 240 },
}));
