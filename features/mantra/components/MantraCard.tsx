import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import type { useMantraStatus } from '../hooks/useMantraStatus';
import { MarkReadButton } from './MarkReadButton';

/** The scaled text length above which the button moves below the mantra. */
const MAX_INLINE_LENGTH = 90;
/** A long mantra collapses once it is read, which brings the day's tasks into view. */
const READ_LINE_COUNT = 2;

interface PromptProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function Prompt({ label, icon, onPress }: PromptProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.card, styles.prompt]}
    >
      <Text variant="detail" color="textSecondary" style={styles.promptLabel}>
        {label}
      </Text>
      <Icon name={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

/** The mantra on Today. `query` is the result of `useMantraStatus`. */
export function MantraCard({ query }: { query: ReturnType<typeof useMantraStatus> }) {
  const styles = useStyles();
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
    <View style={[styles.card, isStacked && styles.stacked]}>
      <Touchable
        accessibilityLabel={`Mantra: ${text}, ${streakText}`}
        accessibilityHint="Opens the calendar of read days"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Log', params: { segment: 'mantra' } })
        }
        style={[styles.mantra, isStacked && styles.stackedMantra]}
      >
        <Text
          variant="detail"
          numberOfLines={isReadToday && isStacked ? READ_LINE_COUNT : undefined}
        >
          {text}
        </Text>
      </Touchable>
      <MarkReadButton status={status} isCompact />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.panel,
    backgroundColor: colors.accentSurface,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  stackedMantra: { paddingRight: SPACING.lg, paddingBottom: 0 },
  prompt: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surfaceRaised },
  promptLabel: { flex: 1, paddingVertical: SPACING.sm },
  mantra: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
}));
