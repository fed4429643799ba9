import { ROUTE_PACE_COLORS } from '@/shared/constants/colors';

import { listPacePaths } from '../paceColors';

function createLine(startMeters, endMeters) {
  return [startMeters, endMeters].map((meters) => ({ x: meters, y: 0, meters }));
}

function createProfile(paces) {
  return paces.map((paceSecondsPerKm, index) => ({ meters: 100 * index, paceSecondsPerKm }));
}

describe('listPacePaths', () => {
  it('cuts the route where the pace changes', () => {
    const paths = listPacePaths([createLine(0, 400)], createProfile([360, 360, 300, 300, 300]));

    expect(paths).toEqual([
      { color: ROUTE_PACE_COLORS[0], pathData: 'M0 0L200 0' },
      { color: ROUTE_PACE_COLORS.at(-1), pathData: 'M200 0L400 0' },
    ]);
  });

  it('draws a steady run in one colour, with a gap at a pause', () => {
    const lines = [createLine(0, 100), createLine(100, 200)];

    expect(listPacePaths(lines, createProfile([300, 301, 300]))).toEqual([
      { color: ROUTE_PACE_COLORS[4], pathData: 'M0 0L100 0M100 0L200 0' },
    ]);
  });
});
