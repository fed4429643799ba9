function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function shareArray(previous: unknown[], next: unknown[]): unknown[] {
  const items = next.map((item, index) => shareStructure(previous[index], item));
  const isEqual =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isEqual ? previous : items;
}

function shareRecord(previous: Record<string, unknown>, next: Record<string, unknown>) {
  const record: Record<string, unknown> = {};
  let isEqual = Object.keys(previous).length === Object.keys(next).length;
  for (const key of Object.keys(next)) {
    record[key] = shareStructure(previous[key], next[key]);
    isEqual &&= key in previous && record[key] === previous[key];
  }
  return isEqual ? previous : record;
}

/**
 * Returns a value equal to `next` that reuses each equal part of `previous`, so that memoized
 * components skip unchanged rows. Both values must be JSON-like: no Map, Set or class instance.
 */
export function shareStructure<Value>(previous: unknown, next: Value): Value {
  if (Array.isArray(previous) && Array.isArray(next)) {
    return shareArray(previous, next) as Value;
  }
  if (isRecord(previous) && isRecord(next)) {
    return shareRecord(previous, next) as Value;
  }
  return next;
}

/** Compares two JSON-like values. The order of an object's keys does not matter. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  return shareStructure(first, second) === first;
}
