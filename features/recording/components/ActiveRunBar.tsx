import { View } from 'react-native';

import { useSettings } from '@/features/core';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { RADII, SPACING } from '@/shared/constants/layout';
import { isPaused, type ActiveRun } from '@/shared/domain/recording/activeRun';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useStackNavigation } from '@/shared/hooks/useStackNavigation';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { describeTotals } from '../describeTotals';
import { useActiveRun, useLiveTotals } from '../hooks/useActiveRun';

const STATUSES = {
  recording: { label: 'Recording', icon: 'activity' },
  paused: { label: 'Run paused', icon: 'pause' },
  storageFailure: { label: 'Not saving', icon: 'alert-triangle' },
} as const;

function getStatus(run: ActiveRun) {
  if (run.hasStorageFailure) {
    return STATUSES.storageFailure;
  }
  return isPaused(run) ? STATUSES.paused : STATUSES.recording;
}

function LiveTotalsText() {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  return (
    <Text color="onAccent" weight="medium" isTabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {describeTotals(useLiveTotals(), units, formatter)}
    </Text>
  );
}

/** Sits above the tab bar while a run is active, and leads back to it. */
export function ActiveRunBar() {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const status = useActiveRun(getStatus);
  if (!status) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Touchable
        accessibilityLabel={`${status.label}. Return to run`}
        style={styles.bar}
        onPress={() => navigation.navigate('LiveRun')}
      >
        <Icon name={status.icon} size={18} color="onAccent" />
        <Text
          variant="bodyStrong"
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {status.label}
        </Text>
        <LiveTotalsText />
        <Icon name="chevron-up" size={18} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { padding: SPACING.sm },
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: colors.accentFill,
  },
  label: { flex: 1 },
}));
