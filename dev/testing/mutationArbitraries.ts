import * as fc from 'fast-check';

/** Set FUZZ_RUN_COUNT and TEST_SEED for a longer search. */
export const FUZZ_OPTIONS = { numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 100) };

const EXTREME_NUMBERS = ['0', '-1', '00', '59', '91', '181', '0.5', '9999', '1e308', '1e999', ''];

/** Copies of `bytes` in which up to three short ranges are replaced, removed or inserted. */
export function createByteMutations(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edit = fc.record({
    offset: fc.noBias(fc.nat(bytes.length)),
    replacement: fc.array(fc.nat(255), { maxLength: 4 }),
    removedCount: fc.option(fc.nat(200), { freq: 2 }),
  });
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const mutated = [...bytes];
    for (const { offset, replacement, removedCount } of edits) {
      mutated.splice(offset, removedCount ?? replacement.length, ...replacement);
    }
    return Uint8Array.from(mutated);
  });
}

/** Copies of `text` with other values for some numbers, which mostly keeps the syntax valid. */
export function createNumberMutations(text: string): fc.Arbitrary<string> {
  const pattern = /\d+(\.\d+)?/g;
  const numberIndex = fc.noBias(fc.nat(text.match(pattern)?.length ?? 0));
  const value = fc.oneof(fc.constantFrom(...EXTREME_NUMBERS), fc.nat(60).map(String));
  return fc.array(fc.tuple(numberIndex, value), { minLength: 1, maxLength: 6 }).map((edits) => {
    const valuesByIndex = new Map(edits);
    let index = 0;
    return text.replace(pattern, (original) => valuesByIndex.get(index++) ?? original);
  });
}
