import { COLORS, getChartFill, getTint, PALETTE_COLORS } from '../colors';
import { getContrastRatio } from './contrast';

const STORED_COLORS = PALETTE_COLORS.map(({ light }) => light);

it.each([...STORED_COLORS, COLORS.light.warning, COLORS.light.danger, COLORS.dark.warning])(
  'has a contrast of 4.5 between %s and its tint',
  (color) => {
    expect(getContrastRatio(color, getTint(color))).toBeGreaterThanOrEqual(4.5);
  },
);

it.each(['light', 'dark'])('gives neighbouring %s chart fills a different lightness', (scheme) => {
  const fills = STORED_COLORS.map((color) => getChartFill(color, scheme));

  const ratios = fills.slice(1).map((fill, index) => getContrastRatio(fill, fills[index]));

  expect(Math.min(...ratios)).toBeGreaterThan(1.5);
});
