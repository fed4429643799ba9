import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/core';
import { ColorChip } from '@/shared/components/ColorChip';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useTheme } from '@/shared/hooks/useTheme';

import { listRowDetails, type RowDetail, type RowSummary } from '../rowDetails';

function Detail({
  detail: { text, icon, dotColor, color = 'textSecondary' },
}: {
  detail: RowDetail;
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.detail}>
      {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
      {icon && <Icon name={icon} size={12} color={color} />}
      {text !== '' && (
        <Text variant="caption" color={color} numberOfLines={2} style={styles.detailText}>
          {text}
        </Text>
      )}
    </View>
  );
}

type SummaryButtonProps = Omit<ComponentProps<typeof Touchable>, 'accessibilityLabel'> & {
  summary: RowSummary;
  isCompleted?: boolean;
  /** Text that follows the priority, such as a date. */
  detail?: string;
};

/** The pressable part of a task or series row: title, priority, details and life area. */
export function SummaryButton({ summary, isCompleted, detail, ...props }: SummaryButtonProps) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const { title, lifeArea } = summary;
  const details = listRowDetails(summary, detail, units, formatter);
  const spokenDetails = details.map(({ text, spokenText = text }) => spokenText);
  // Beside the chip, a narrow window would leave the details a word a line.
  const isNarrow = useIsNarrowWindow();
  const detailList = (
    <View style={styles.details}>
      {details.map((rowDetail, index) => (
        <Detail key={index} detail={rowDetail} />
      ))}
    </View>
  );
  return (
    <Touchable
      {...props}
      accessibilityLabel={[title, ...spokenDetails, lifeArea?.name].filter(Boolean).join(', ')}
      style={styles.button}
    >
      <View style={styles.heading}>
        <View style={styles.text}>
          <Text
            variant={isCompleted ? 'body' : 'bodyStrong'}
            color={isCompleted ? 'textSecondary' : 'text'}
            numberOfLines={3}
            style={isCompleted && styles.completedTitle}
          >
            {title}
          </Text>
          {!isNarrow && detailList}
        </View>
        {lifeArea && (
          <View style={styles.chip}>
            <ColorChip label={lifeArea.name} color={lifeArea.color} />
          </View>
        )}
      </View>
      {isNarrow && detailList}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 56, justifyContent: 'center', paddingVertical: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  completedTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  detail: { maxWidth: '100%', minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
  detailText: { flexShrink: 1 },
  chip: { maxWidth: '34%' },
});
