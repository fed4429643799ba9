import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/shared/components/ProgressRing';
import { RecordGlyph } from '@/shared/components/Tile';
import { resolveColor } from '@/shared/constants/colors';
import type { LifeAreaProgress } from '@/shared/domain/direction/lifeArea';
import { useTheme } from '@/shared/hooks/useTheme';

/** The area's icon, in a ring that fills with the week's done tasks. */
export function AreaRing({ area, size }: { area: LifeAreaProgress; size: number }) {
  const colorValue = resolveColor(area.color, useTheme().scheme);
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <ProgressRing
        fraction={area.doneCount / Math.max(1, area.totalCount)}
        size={size}
        strokeWidth={3.5}
        colorValue={colorValue}
      />
      <RecordGlyph icon={area.icon} name={area.name} size={size * 0.4} colorValue={colorValue} />
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
