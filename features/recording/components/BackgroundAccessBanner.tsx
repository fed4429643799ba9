import { View } from 'react-native';

import { runWrite, useServices } from '@/features/core';
import { Icon } from '@/shared/components/Icon';
import { showDialog } from '@/shared/components/overlays/dialogStore';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { getTint } from '@/shared/constants/colors';
import { RADII, SPACING } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

import { ACCESS_FAILURE_MESSAGE } from './LocationAccessBanner';

const WARNING = 'Tracking may stop when the screen is locked.';
const ACTION = 'Allow location all the time';

/** The while-in-use warning. It is compact, because a runner may choose to keep it for good. */
export function BackgroundAccessBanner() {
  const styles = useStyles();
  const { location } = useServices().adapters;

  // Google Play requires this disclosure, with a way to decline, before the system's prompt.
  async function requestAccess() {
    const isAccepted = await showDialog({
      title: 'Location in the background',
      message:
        'Daystride collects location data to record the route, distance and pace of a run you’ve started, even when the app is closed or not in use. It stays on this phone.',
      choices: [{ value: true, label: 'Continue' }],
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      await runWrite(() => location.requestBackgroundPermission(), ACCESS_FAILURE_MESSAGE);
    }
  }

  return (
    <Touchable
      accessibilityLabel={`${WARNING} ${ACTION}`}
      style={styles.banner}
      onPress={() => void requestAccess()}
    >
      <Icon name="lock" size={18} color="warning" />
      <View style={styles.text}>
        <Text variant="caption">{WARNING}</Text>
        <Text variant="label">{ACTION}</Text>
      </View>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: getTint(colors.warning),
  },
  text: { flex: 1 },
}));
