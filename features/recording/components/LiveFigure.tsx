import { StyleSheet, View, type TextStyle } from 'react-native';

import { Text } from '@/shared/components/Text';

import { useActiveRun } from '../hooks/useActiveRun';

interface LiveFigureProps {
  value: string;
  unit?: string;
  label: string;
  valueStyle: TextStyle;
}

export function LiveFigure({ value, unit, label, valueStyle }: LiveFigureProps) {
  const isDimmed = useActiveRun((run) => run.track.endedAt !== null);
  const valueText = unit === undefined ? value : `${value} ${unit}`;
  return (
    <View accessible role="group" aria-label={`${label}, ${valueText}`}>
      <Text
        variant="hero"
        color={isDimmed ? 'textSecondary' : 'text'}
        isTabular
        isCentered
        numberOfLines={1}
        style={valueStyle}
      >
        {value}
        {unit !== undefined && (
          <Text variant="title" color="textSecondary" maxFontSizeMultiplier={1} style={styles.unit}>
            {` ${unit}`}
          </Text>
        )}
      </Text>
      <Text variant="overline" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

// A nested line height would replace the figure's own on Android.
const styles = StyleSheet.create({ unit: { lineHeight: undefined } });
