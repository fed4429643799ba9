import fc from 'fast-check';

import { createStraightFixes } from '@/dev/routes/createStraightFixes';
import { getDestination } from '@/dev/routes/createSyntheticRoute';

import { classifyStep, removeWrongFixes } from '../fixRepair';

const HOUR_MS = 3_600_000;
const FIXES = createStraightFixes({ startedAt: 0, toMeters: 5400, seconds: 1800 });

const moveEast = (fix, meters) => ({ ...fix, ...getDestination(fix, meters, Math.PI / 2) });

it.each([2000, 50_000])('removes a first fix that is %d m off', (meters) => {
  expect(removeWrongFixes(FIXES.with(0, moveEast(FIXES[0], meters)))).toEqual(FIXES.slice(1));
});

it('removes a first fix that is 2 km off when the next comes 200 s later', () => {
  const fixes = [moveEast(FIXES[0], 2000), ...FIXES.slice(200)];

  expect(removeWrongFixes(fixes)).toEqual(FIXES.slice(200));
});

it.each([1, 120])('removes a fix 1 km off that ends a gap, with the next %d s later', (seconds) => {
  const [before, after] = [FIXES.slice(0, 601), FIXES.slice(720 + seconds)];

  expect(removeWrongFixes([...before, moveEast(FIXES[720], 1000), ...after])).toEqual([
    ...before,
    ...after,
  ]);
});

it.each([0, 300])('removes fix %d if it is dated an hour ahead', (index) => {
  const fixes = FIXES.with(index, { ...FIXES[index], t: FIXES[index].t + HOUR_MS });

  expect(removeWrongFixes(fixes)).toEqual(FIXES.toSpliced(index, 1));
});

it('keeps a lone fix before a tunnel that is crossed at a running pace', () => {
  const fixes = FIXES.toSpliced(1, 200);

  expect(removeWrongFixes(fixes)).toEqual(fixes);
});

it('keeps the track when wrong fixes that agree follow a confirmed stretch', () => {
  const fixes = FIXES.map((fix, index) => (index >= 600 && index < 610 ? moveEast(fix, 500) : fix));

  expect(removeWrongFixes(fixes)).toEqual(FIXES.toSpliced(600, 10));
});

it('keeps every fix of a sparse track at a cycling speed', () => {
  const fixes = createStraightFixes({ startedAt: 0, toMeters: 4800, seconds: 600 }).filter(
    (_, index) => index % 20 === 0,
  );

  expect(removeWrongFixes(fixes)).toEqual(fixes);
});

it('never keeps an impossible step', () => {
  const fault = fc.record({
    skippedCount: fc.constantFrom(0, 0, 0, 15, 120),
    eastMeters: fc.constantFrom(0, 0, 0, 40, 1000),
    offsetMs: fc.constantFrom(0, 0, 0, 0, -5000, HOUR_MS),
  });

  fc.assert(
    fc.property(fc.array(fault, { maxLength: 14, size: 'max' }), (faults) => {
      let index = 0;
      const keptFixes = removeWrongFixes(
        faults.map(({ skippedCount, eastMeters, offsetMs }) => {
          index += 1 + skippedCount;
          return { ...moveEast(FIXES[index], eastMeters), t: FIXES[index].t + offsetMs };
        }),
      );

      const steps = keptFixes
        .slice(1)
        .map((fix, stepIndex) => classifyStep(keptFixes[stepIndex], fix));
      expect(steps).not.toContain('impossible');
    }),
  );
});
