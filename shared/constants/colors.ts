export type ColorScheme = 'light' | 'dark';

const WHITE = '#FFFFFF';

const LIGHT_COLORS = {
  background: '#FAFAFA',
  surface: WHITE,
  surfaceRaised: '#F0F2F3',
  border: '#E2E8F0',
  text: '#111827',
  textSecondary: '#4B5563',
  accentFill: '#2C6C54',
  neutralFill: '#4B5563',
  dangerFill: '#C81E1E',
  /** Text on any of the three fills. */
  onAccent: WHITE,
  accentText: '#2C6C54',
  accentSurface: '#DFF2E7',
  accentMuted: '#A3CDB8',
  danger: '#C81E1E',
  warning: '#A84D08',
  info: '#2563EB',
  switchOff: '#8B939F',
  scrim: '#11182766',
  toast: '#26262B',
  onToast: '#F4F4F5',
  toastAction: '#6FD0AB',
  /** Text and its backing gradient over a photo. Equal in both schemes. */
  onImage: WHITE,
  imageScrim: '#050A08',
  /** The gradient behind a route. Equal in both schemes. */
  routeGround: '#18302A',
  routeGroundEnd: '#1F4336',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#121215',
    surface: '#1C1C21',
    surfaceRaised: '#26262B',
    border: '#2B2B32',
    text: '#E4E4E7',
    textSecondary: '#A1A1AA',
    accentFill: '#358366',
    neutralFill: '#3F3F46',
    accentText: '#52B891',
    accentSurface: '#1B2E28',
    accentMuted: '#2F5A4A',
    danger: '#F87171',
    warning: '#FFC53D',
    info: '#60A5FA',
    switchOff: '#62626C',
    scrim: '#000000A6',
    toast: '#323239',
  },
};

/** A route's colours on `routeGround`, from its slowest pace to its fastest, darker to lighter. */
export const ROUTE_PACE_COLORS = [
  '#2FBF94',
  '#3ECB8C',
  '#52D683',
  '#6EDE79',
  '#8EE470',
  '#AEE96A',
  '#CBED68',
  '#E4F06E',
  '#FAF27C',
] as const;

/** Colours of life areas, categories and icon tiles. A record stores the `light` value. */
export const PALETTE = {
  green: { label: 'Green', light: '#2C6C54', dark: '#52B891' },
  blue: { label: 'Blue', light: '#1D4ED8', dark: '#7DB4FB' },
  violet: { label: 'Violet', light: '#6D28D9', dark: '#B9A2FB' },
  amber: { label: 'Amber', light: '#9A4A08', dark: '#FBBF24' },
  rose: { label: 'Rose', light: '#B5123A', dark: '#FB8A9B' },
  teal: { label: 'Teal', light: '#0F6B66', dark: '#3DD0C0' },
  magenta: { label: 'Magenta', light: '#9A1AA6', dark: '#E994F5' },
  olive: { label: 'Olive', light: '#4D6B0F', dark: '#B0D65A' },
  sky: { label: 'Sky', light: '#036596', dark: '#56C5F5' },
  slate: { label: 'Slate', light: '#475569', dark: '#A9B6C8' },
};

export const PALETTE_COLORS = Object.values(PALETTE);

/** Returns the variant of `storedColor` that is legible in `scheme`. */
export function resolveColor(storedColor: string, scheme: ColorScheme): string {
  return PALETTE_COLORS.find((color) => color.light === storedColor)?.[scheme] ?? storedColor;
}

/** Chart fills by stored colour. Neighbours in the palette alternate between dark and light. */
const CHART_FILLS: Partial<Record<string, Record<ColorScheme, string>>> = {
  [PALETTE.green.light]: { light: '#2F7D5F', dark: '#3E9E78' },
  [PALETTE.blue.light]: { light: '#6C9FF5', dark: '#8FBFFC' },
  [PALETTE.violet.light]: { light: '#6D3FD0', dark: '#8B6BEA' },
  [PALETTE.amber.light]: { light: '#EDA02B', dark: '#FBC94A' },
  [PALETTE.rose.light]: { light: '#C9304F', dark: '#E5566F' },
  [PALETTE.teal.light]: { light: '#45C4C9', dark: '#86E9E6' },
  [PALETTE.magenta.light]: { light: '#A32FB0', dark: '#C45BD6' },
  [PALETTE.olive.light]: { light: '#9DBD42', dark: '#C3E27A' },
  [PALETTE.sky.light]: { light: '#1479B0', dark: '#2F9BD0' },
  [PALETTE.slate.light]: { light: '#9AA7B8', dark: '#C3CCD9' },
};

/** Returns the colour of a bar or a legend's dot for `storedColor`. It is not for text. */
export function getChartFill(storedColor: string, scheme: ColorScheme): string {
  return CHART_FILLS[storedColor]?.[scheme] ?? storedColor;
}

/** Tints by colour, where transparency would give a muddy one. */
const OPAQUE_TINTS: Partial<Record<string, string>> = {
  // The light scheme's text colours are too dark.
  [PALETTE.green.light]: LIGHT_COLORS.accentSurface,
  [PALETTE.blue.light]: '#E1EBFF',
  [PALETTE.violet.light]: '#EEE6FE',
  [PALETTE.amber.light]: '#FEEFCD',
  [PALETTE.rose.light]: '#FFE4E9',
  [PALETTE.teal.light]: '#D4F4F2',
  [PALETTE.magenta.light]: '#FAE3FC',
  [PALETTE.olive.light]: '#EAF5CF',
  [PALETTE.sky.light]: '#DBF0FC',
  [PALETTE.slate.light]: '#E8EDF3',
  [LIGHT_COLORS.warning]: '#FFF4D6',
  [LIGHT_COLORS.danger]: '#FEEAEA',
  // Any dark yellow is brown.
  [COLORS.dark.warning]: COLORS.dark.surfaceRaised,
};

/** Returns the background for text or an icon in `color`, which must be `#RRGGBB`. */
export function getTint(color: string): string {
  return OPAQUE_TINTS[color] ?? `${color}1F`;
}

/** Returns the first palette colour that is not in `usedColors`, cycling once all are used. */
export function getNextColor(usedColors: readonly string[]): string {
  const color =
    PALETTE_COLORS.find(({ light }) => !usedColors.includes(light)) ??
    PALETTE_COLORS[usedColors.length % PALETTE_COLORS.length];
  return (color ?? PALETTE.green).light;
}
