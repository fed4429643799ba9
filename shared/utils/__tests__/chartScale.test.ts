import { getScaleMaximum, listAxisValues } from '../chartScale';

describe('getScaleMaximum', () => {
  it.each([
    [0, 1],
    [27.3, 30],
    [30, 30],
    [61, 80],
    [812, 1000],
  ])('rounds %d up to %d', (value, expected) => {
    expect(getScaleMaximum(value)).toBe(expected);
  });
});

describe('listAxisValues', () => {
  it('takes the first step that gives few enough values', () => {
    expect(listAxisValues([290, 370], [10, 15, 30, 60], 3)).toEqual([300, 330, 360]);
  });

  it('finds a round step when every given one is too small', () => {
    expect(listAxisValues([0, 950], [1, 2], 3)).toEqual([0, 500]);
  });
});
