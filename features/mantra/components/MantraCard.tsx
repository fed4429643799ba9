import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';

import type { useMantraStatus } from '../hooks/useMantraStatus';
import { MarkReadButton } from './MarkReadButton';
import { PulseOnIncrease } from './PulseOnIncrease';

/** The scaled text length above which the button moves below the mantra. */
const MAX_INLINE_LENGTH = 56;
/** A long mantra collapses once it is read, which brings the day's tasks into view. */
const READ_LINE_COUNT = 2;

interface PromptProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function Prompt({ label, icon, onPress }: PromptProps) {
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()}>
      <Card style={styles.card}>
        <Text color="textSecondary" style={styles.promptLabel}>
          {label}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

/** The mantra on Today. `query` is the result of `useMantraStatus`. */
export function MantraCard({ query }: { query: ReturnType<typeof useMantraStatus> }) {
  const navigation = useStackNavigation();
  const { formatter } = useLocalContext();
  const { fontScale } = useWindowDimensions();
  const { data: status, hasError, retry } = query;
  if (hasError) {
    return <Prompt label="Your mantra didn’t load. Try again" icon="refresh-cw" onPress={retry} />;
  }
  if (!status) {
    return null;
  }
  if (status.text === null) {
    return (
      <Prompt
        label="Write a mantra to read each day"
        icon="chevron-right"
        onPress={() => navigation.navigate('MantraEditor')}
      />
    );
  }
  const { text, currentStreak, isReadToday } = status;
  const streakText =
    currentStreak > 0 ? `${formatter.formatNumber(currentStreak)}-day streak` : 'Start a streak';
  const isStacked = text.length * fontScale > MAX_INLINE_LENGTH;
  return (
    <Card style={[styles.card, isStacked && styles.stacked]}>
      <Touchable
        accessibilityLabel={`Mantra: ${text}, ${streakText}`}
        accessibilityHint="Opens the calendar of read days"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Log', params: { segment: 'mantra' } })
        }
        style={styles.mantra}
      >
        <Text numberOfLines={isReadToday && isStacked ? READ_LINE_COUNT : undefined}>{text}</Text>
        <PulseOnIncrease value={currentStreak} style={styles.streak}>
          <Text
            variant="caption"
            color={isReadToday ? 'accentText' : 'textSecondary'}
            weight={isReadToday ? 'semibold' : 'regular'}
          >
            {streakText}
          </Text>
        </PulseOnIncrease>
      </Touchable>
      <MarkReadButton status={status} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  promptLabel: { flex: 1 },
  mantra: { flexGrow: 1, flexShrink: 1, minHeight: TARGET_SIZE, justifyContent: 'center' },
  streak: { alignSelf: 'flex-start' },
});
