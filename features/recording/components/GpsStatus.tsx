import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import type { ColorName } from '@/shared/constants/colors';
import { SPACING } from '@/shared/constants/layout';
import type { GpsStatus } from '@/shared/domain/recording/gpsStatus';

import { useGpsStatus } from '../hooks/useGpsStatus';

interface StatusAppearance {
  title: string;
  icon: IconName;
  color: ColorName;
}

const APPEARANCES: Record<GpsStatus | 'lost', StatusAppearance> = {
  searching: { title: 'Searching', icon: 'loader', color: 'textSecondary' },
  weak: { title: 'GPS weak', icon: 'alert-triangle', color: 'warning' },
  ready: { title: 'GPS ready', icon: 'navigation', color: 'textSecondary' },
  lost: { title: 'Signal lost', icon: 'alert-triangle', color: 'warning' },
};

const SETUP_APPEARANCES: Record<GpsStatus, StatusAppearance> = {
  searching: { ...APPEARANCES.searching, title: 'Searching for GPS' },
  weak: { ...APPEARANCES.weak, title: 'GPS weak. Find some open sky.' },
  ready: { ...APPEARANCES.ready, color: 'accentText' },
};

function StatusLabel({ title, icon, color }: StatusAppearance) {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant={color === 'textSecondary' ? 'detail' : 'label'}
        color={color}
        aria-live="polite"
        style={styles.labelText}
      >
        {title}
      </Text>
    </View>
  );
}

/** The status above Start. */
export function GpsStatusLine() {
  return <StatusLabel {...SETUP_APPEARANCES[useGpsStatus().status]} />;
}

/** The status in Live Run's header. */
export function GpsStatusLabel() {
  const { status, isSignalLost } = useGpsStatus();
  return <StatusLabel {...APPEARANCES[isSignalLost ? 'lost' : status]} />;
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
  },
  labelText: { flexShrink: 1 },
});
