import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Tile } from '@/shared/components/Tile';
import { PALETTE } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import type { GpsStatus } from '@/shared/domain/recording/gpsStatus';

import { useGpsStatus } from '../hooks/useGpsStatus';

const APPEARANCES: Record<GpsStatus, { title: string; icon: IconName; color: string }> = {
  searching: { title: 'Searching for GPS', icon: 'loader', color: PALETTE.slate.light },
  weak: { title: 'GPS weak', icon: 'alert-triangle', color: PALETTE.amber.light },
  ready: { title: 'GPS ready', icon: 'navigation', color: PALETTE.green.light },
};

function describeSignal(status: GpsStatus, accuracyMeters: number | null): string {
  switch (status) {
    case 'searching':
      return 'Distance counts once it’s found';
    case 'weak':
      return 'Move to where you can see the sky';
    case 'ready':
      return accuracyMeters === null ? 'You’re good to go' : `Accurate to ${accuracyMeters} m`;
  }
}

export function GpsStatusCard() {
  const { status, accuracyMeters } = useGpsStatus();
  const { title, icon, color } = APPEARANCES[status];
  return (
    <Card style={styles.card}>
      <Tile icon={icon} color={color} />
      <View style={styles.text}>
        <Text variant="bodyStrong" aria-live="polite">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeSignal(status, accuracyMeters)}
        </Text>
      </View>
    </Card>
  );
}

export function GpsStatusLabel() {
  const { status, isSignalLost } = useGpsStatus();
  const isWarning = isSignalLost || status === 'weak';
  const color = isWarning ? 'warning' : 'textSecondary';
  const title = status === 'searching' ? 'Searching' : APPEARANCES[status].title;
  return (
    <View style={styles.label}>
      <Icon name={isSignalLost ? 'wifi-off' : APPEARANCES[status].icon} size={14} color={color} />
      <Text
        variant={isWarning ? 'label' : 'detail'}
        color={color}
        aria-live="polite"
        style={styles.labelText}
      >
        {isSignalLost ? 'Signal lost' : title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  labelText: { flexShrink: 1 },
});
