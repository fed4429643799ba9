import type { TimeOfDay } from '@/shared/domain/timeOfDay';

import type { ColorScheme } from './colors';

export interface LandscapeColors {
  skyTop: string;
  skyBottom: string;
  sun: string;
  /** From the farthest hill to the nearest. */
  hills: readonly [string, string, string];
  trail: string;
}

const LIGHT_GROUND = { hills: ['#B7D2CE', '#9CC7B0', '#C9E2D3'], trail: '#D9892B' } as const;
const DARK_GROUND = { hills: ['#2C3F4C', '#1F3A38', '#172A26'], trail: '#F4E4BF' } as const;

/** Every sky keeps a contrast of at least 4.5 with the `text` colour of its scheme. */
export const LANDSCAPE_COLORS: Record<ColorScheme, Record<TimeOfDay, LandscapeColors>> = {
  light: {
    morning: { ...LIGHT_GROUND, skyTop: '#CFE5EC', skyBottom: '#FDE6C8', sun: '#FDB863' },
    day: { ...LIGHT_GROUND, skyTop: '#B5DCF2', skyBottom: '#EAF6F4', sun: '#FFD35C' },
    evening: { ...LIGHT_GROUND, skyTop: '#DCCFEC', skyBottom: '#FDCDAE', sun: '#F58B54' },
    night: { ...LIGHT_GROUND, skyTop: '#AEB8E2', skyBottom: '#DDDDF3', sun: '#FFF9E6' },
  },
  dark: {
    morning: { ...DARK_GROUND, skyTop: '#14243F', skyBottom: '#5A4A6E', sun: '#F6B76A' },
    day: { ...DARK_GROUND, skyTop: '#132C44', skyBottom: '#2C5A6B', sun: '#F8D678' },
    evening: { ...DARK_GROUND, skyTop: '#201A36', skyBottom: '#6B3D48', sun: '#F29A62' },
    night: { ...DARK_GROUND, skyTop: '#13172B', skyBottom: '#3B3D61', sun: '#F4E4BF' },
  },
};

const OBJECT_COLORS = {
  light: {
    foliage: '#4F9479',
    wood: '#7A5C44',
    paper: '#FFFDF7',
    sand: '#F6E3BC',
    water: '#8FA5D6',
    cloud: '#8797AB',
  },
  dark: {
    foliage: '#3C7B66',
    wood: '#9A7B5F',
    paper: '#CFD6D4',
    sand: '#7D7660',
    water: '#1D2748',
    cloud: '#8496AC',
  },
};

/** The colours that the shapes of a motif refer to. */
export function getMotifColors(scheme: ColorScheme, timeOfDay: TimeOfDay) {
  const { hills, ...colors } = LANDSCAPE_COLORS[scheme][timeOfDay];
  const [farHill, middleHill, nearHill] = hills;
  return { ...colors, ...OBJECT_COLORS[scheme], farHill, middleHill, nearHill };
}

export type MotifColor = keyof ReturnType<typeof getMotifColors>;
