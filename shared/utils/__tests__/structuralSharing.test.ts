import fc from 'fast-check';

import { shareStructure } from '../structuralSharing';

describe('shareStructure', () => {
  it('reuses the unchanged item of a changed array', () => {
    const previous = [{ id: 1 }, { id: 2 }];

    expect(shareStructure(previous, [{ id: 1 }, { id: 3 }])[0]).toBe(previous[0]);
  });

  it('always returns a value equal to next', () => {
    const valueArbitrary = fc.jsonValue({ stringUnit: fc.constantFrom('a', 'b'), maxDepth: 3 });
    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, (previous, next) => {
        expect(shareStructure(previous, next)).toEqual(next);
      }),
    );
  });
});
