import { StyleSheet, View } from 'react-native';

import { getTint } from '@/shared/constants/colors';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: 'accentText' | 'warning' | 'danger';
  icon: IconName;
  title?: string;
  message: string;
  /** Buttons below the message, of which the first is the primary one. */
  actions?: readonly BannerAction[];
}

export function Banner({ tone, icon, title, message, actions = [] }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: getTint(colors[tone]) }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="detail">{message}</Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                {...action}
                variant={index === 0 ? 'primary' : 'plain'}
                style={index > 0 && styles.secondaryAction}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.panel },
  content: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: SPACING.sm },
  // Aligns the label with the message when it wraps to a line of its own.
  secondaryAction: { paddingHorizontal: 0 },
});
