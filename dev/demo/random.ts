import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xorshift128plus } from 'pure-rand/generator/xorshift128plus';

export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Returns an integer in [min, max]. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a seeded xorshift128+ generator, so that generated data is reproducible. */
export function createRandom(seed: number): Random {
  const generator = xorshift128plus(seed);
  const getInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    getInteger,
    getFraction: () => getInteger(0, 2 ** 30 - 1) / 2 ** 30,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
  };
}
