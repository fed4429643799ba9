import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';

import type { RunDetail } from '@/repositories/runs/runDetail';
import { COLORS } from '@/shared/constants/colors';
import { FONTS, type FontWeight } from '@/shared/constants/typography';
import { fitRoute } from '@/shared/domain/runs/routeShape';
import { useLocalContext } from '@/shared/hooks/useLocalContext';

import { useRunFigures } from '../hooks/useRunFigures';
import { getClimbFigure } from '../runText';
import { OVERLAY_HEIGHT } from '../shareLayout';
import { PaceRoute } from './PaceRoute';

const PADDING = 24;
const FIGURE_GAP = 16;
const SCRIM_OVERHANG = 130;
const ROUTE_BOX = { width: 92, height: 92, padding: 3 };
const { onImage, imageScrim } = COLORS.dark;
const SCRIM_COLORS = [
  `${imageScrim}00`,
  `${imageScrim}1A`,
  `${imageScrim}66`,
  `${imageScrim}85`,
  `${imageScrim}66`,
  `${imageScrim}1A`,
  `${imageScrim}00`,
] as const;
const SCRIM_LOCATIONS = [0, 0.12, 0.32, 0.5, 0.68, 0.88, 1] as const;

/** The image omits a `route`, name or climb that is null. */
export type ShareContent = Pick<RunDetail, 'run' | 'route' | 'profile'>;

interface ShareOverlayProps {
  content: ShareContent;
  /** Points per layout unit. */
  scale: number;
}

/** The statistics on the share image. The image is the same at every system text size. */
export function ShareOverlay({ content: { run, route, profile }, scale }: ShareOverlayProps) {
  const { formatter } = useLocalContext();
  const { distance, duration, pace, units } = useRunFigures(run);
  const climb =
    run.elevationGainMeters !== null && getClimbFigure(run.elevationGainMeters, units, formatter);
  const figures = [
    { label: 'Time', text: duration },
    { label: 'Pace', text: `${pace} /${units}` },
    ...(climb ? [{ label: climb.label, text: `${climb.value} ${climb.unit}` }] : []),
  ];
  const heading =
    run.name === null
      ? formatter.formatDate(run.date, 'long')
      : `${run.name} · ${formatter.formatDate(run.date, 'dayMonthShort')}`;

  function renderText(text: string, fontSize: number, weight: FontWeight) {
    const style = {
      color: onImage,
      fontFamily: FONTS[weight],
      fontSize: fontSize * scale,
      lineHeight: fontSize * scale * 1.2,
    };
    return (
      <Text allowFontScaling={false} numberOfLines={1} style={style}>
        {text}
      </Text>
    );
  }

  return (
    <View style={[styles.overlay, { height: OVERLAY_HEIGHT * scale, padding: PADDING * scale }]}>
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={[styles.scrim, { top: -SCRIM_OVERHANG * scale, bottom: -SCRIM_OVERHANG * scale }]}
      />
      <View style={[styles.column, styles.figures]}>
        <View>
          {renderText(heading, 13, 'medium')}
          <View style={[styles.row, { gap: 6 * scale }]}>
            {renderText(distance, 54, 'bold')}
            {renderText(units, 18, 'medium')}
          </View>
        </View>
        <View style={[styles.row, { gap: FIGURE_GAP * scale }]}>
          {figures.map(({ label, text }) => (
            <View key={label}>
              {renderText(text, climb ? 18 : 21, 'semibold')}
              {renderText(label, 13, 'regular')}
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.column, styles.side]}>
        <Svg
          width={ROUTE_BOX.width * scale}
          height={ROUTE_BOX.height * scale}
          viewBox={`0 0 ${ROUTE_BOX.width} ${ROUTE_BOX.height}`}
        >
          {route && (
            <PaceRoute lines={fitRoute(route, ROUTE_BOX)} profile={profile} strokeWidth={3} />
          )}
        </Svg>
        {renderText('Daystride', 13, 'semibold')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row', justifyContent: 'space-between' },
  scrim: { position: 'absolute', left: 0, right: 0 },
  column: { justifyContent: 'space-between' },
  figures: { flex: 1 },
  side: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'baseline' },
});
