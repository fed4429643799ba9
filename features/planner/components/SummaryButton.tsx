import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSettings } from '@/features/core';
import { ColorChip } from '@/shared/components/ColorChip';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import { TEXT_STYLES } from '@/shared/constants/typography';
import { describeActivity, describeRepeat, PRIORITY_LABELS } from '@/shared/domain/planner/labels';
import type { TaskSummary } from '@/shared/domain/planner/task';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

const PRIORITY_COLORS = { high: 'danger', medium: 'warning', low: 'info' } as const;

type SummaryButtonProps = Omit<ComponentProps<typeof Touchable>, 'accessibilityLabel'> & {
  summary: TaskSummary;
  isCompleted?: boolean;
  /** Text that follows the priority, such as a date. */
  detail?: string;
};

/** The pressable part of a task or series row: title, priority, details and life area. */
export function SummaryButton({ summary, isCompleted, detail, ...props }: SummaryButtonProps) {
  const { colors } = useTheme();
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  // Markers stay on the first line of details that wrap.
  const markerHeight = TEXT_STYLES.caption.lineHeight * useWindowDimensions().fontScale;
  const markerStyle = [styles.marker, { height: markerHeight }];
  const { title, priority, repeat, lifeArea, hasNotes } = summary;
  const details = [
    priority !== 'none' && PRIORITY_LABELS[priority],
    detail,
    repeat && describeRepeat(repeat, formatter),
    describeActivity(summary, units, formatter),
  ].filter(Boolean);
  return (
    <Touchable
      {...props}
      accessibilityLabel={[title, ...details, lifeArea?.name, hasNotes && 'Has notes']
        .filter(Boolean)
        .join(', ')}
      style={styles.button}
    >
      <View style={styles.text}>
        <Text
          variant={isCompleted ? 'body' : 'bodyStrong'}
          color={isCompleted ? 'textSecondary' : 'text'}
          numberOfLines={3}
          style={isCompleted && styles.completedTitle}
        >
          {title}
        </Text>
        {(details.length > 0 || hasNotes) && (
          <View style={styles.details}>
            {priority !== 'none' && (
              <View style={markerStyle}>
                <View
                  style={[styles.dot, { backgroundColor: colors[PRIORITY_COLORS[priority]] }]}
                />
              </View>
            )}
            {details.length > 0 && (
              <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.detail}>
                {details.join(' · ')}
              </Text>
            )}
            {hasNotes && (
              <View style={markerStyle}>
                <Icon name="align-left" size={13} color="textSecondary" />
              </View>
            )}
          </View>
        )}
      </View>
      {lifeArea && (
        <View style={styles.chip}>
          <ColorChip label={lifeArea.name} color={lifeArea.color} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  completedTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', gap: 6, marginTop: 1 },
  marker: { justifyContent: 'center' },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
  detail: { flexShrink: 1 },
  chip: { maxWidth: '34%' },
});
