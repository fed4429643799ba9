import { getFitSportName, getFitSubSportName } from 'fit-file-parser/profile';

import { INDOOR_SUB_SPORTS, SPORTS } from '../fitProfile';

const ENUM_VALUES = [...Array(256).keys()];

it('names every sport as fit-file-parser does', () => {
  expect(ENUM_VALUES.map((value) => SPORTS[value] ?? null)).toEqual(
    ENUM_VALUES.map((value) => getFitSportName(value)),
  );
});

it('names every indoor sub-sport as fit-file-parser does', () => {
  const entries = ENUM_VALUES.map((value) => [value, getFitSubSportName(value)]);

  expect(INDOOR_SUB_SPORTS).toEqual(
    Object.fromEntries(
      entries.filter(([, name]) => /^(treadmill|indoor_(running|walking))$/.test(name)),
    ),
  );
});
