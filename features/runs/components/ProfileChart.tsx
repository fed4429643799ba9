import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useSettings } from '@/features/core';
import { Card } from '@/shared/components/Card';
import { PillSelector } from '@/shared/components/PillSelector';
import { Text } from '@/shared/components/Text';
import { SPACING, TARGET_SIZE } from '@/shared/constants/layout';
import type { ProfilePoint } from '@/shared/domain/runs/profile';
import { toUnitDistance } from '@/shared/domain/runs/units';
import { useLocalContext } from '@/shared/hooks/useLocalContext';
import { useScrubGesture } from '@/shared/hooks/useScrubGesture';

import { listProfileMetrics, type MetricName } from '../profileMetrics';
import { PLOT_LEFT, ProfilePlot } from './ProfilePlot';

const ACCESSIBILITY_STEP_COUNT = 20;

interface ProfileChartProps {
  profile: readonly ProfilePoint[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

/** Pace, elevation or heart rate over distance. A tap or a drag selects a point of `profile`. */
export function ProfileChart({ profile, selectedIndex, onSelect }: ProfileChartProps) {
  const { units } = useSettings();
  const { formatter } = useLocalContext();
  const [metricName, setMetricName] = useState<MetricName>('pace');
  const [width, setWidth] = useState(0);
  const metrics = listProfileMetrics(profile, units, formatter);
  const metric = metrics.find(({ name }) => name === metricName) ?? metrics[0];
  const measuredValues = metric.values.filter((value) => value !== null);
  const [minText, maxText] = [Math.min(...measuredValues), Math.max(...measuredValues)].map(
    metric.formatValue,
  );
  const lastIndex = profile.length - 1;
  const selectIndex = (index: number) =>
    onSelect(Math.min(lastIndex, Math.max(0, Math.round(index))));
  const gesture = useScrubGesture((x) =>
    selectIndex((lastIndex * (x - PLOT_LEFT)) / (width - PLOT_LEFT)),
  );

  function describePoint(index: number) {
    const distance = toUnitDistance(profile[index]?.meters ?? 0, units);
    const value = metric.values[index] ?? null;
    const valueText =
      value === null ? 'not measured' : `${metric.formatValue(value)} ${metric.unit}`;
    return `${formatter.formatNumber(distance, 1)} ${units} · ${valueText}`;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {metrics.length > 1 ? (
          <View style={styles.selector}>
            <PillSelector
              accessibilityLabel="Chart"
              options={metrics.map(({ name, label }) => ({ value: name, label }))}
              value={metric.name}
              onChange={setMetricName}
            />
          </View>
        ) : (
          <Text variant="label" color="accentText">
            {metric.label}
          </Text>
        )}
      </View>
      <Text
        variant="caption"
        weight={selectedIndex === null ? 'regular' : 'semibold'}
        color={selectedIndex === null ? 'textSecondary' : 'text'}
        isTabular
        style={styles.value}
      >
        {selectedIndex === null
          ? `${minText} to ${maxText} ${metric.unit}`
          : describePoint(selectedIndex)}
      </Text>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={`${metric.label} over distance, from ${minText} to ${maxText} ${metric.unit}`}
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={selectedIndex ?? 0}
          aria-valuetext={describePoint(selectedIndex ?? 0)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            selectIndex((selectedIndex ?? 0) + (direction * lastIndex) / ACCESSIBILITY_STEP_COUNT);
          }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <ProfilePlot
            metric={metric}
            backdropMetric={metrics.find((other) => other.name === 'elevation' && other !== metric)}
            distanceMeters={profile[lastIndex]?.meters ?? 0}
            selectedIndex={selectedIndex}
            width={width}
          />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: { minHeight: TARGET_SIZE, justifyContent: 'center' },
  selector: { marginLeft: -SPACING.sm },
  value: { marginTop: -SPACING.xs, marginBottom: SPACING.xs, pointerEvents: 'none' },
});
