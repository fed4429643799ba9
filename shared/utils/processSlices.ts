interface Sliceable<Slice> {
  length: number;
  slice(start: number, end: number): Slice;
}

/** Lets React render and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Passes `items` to `processSlice` in order, and yields to the event loop in between. */
export async function processSlices<Slice>(
  items: Sliceable<Slice>,
  sliceLength: number,
  processSlice: (slice: Slice) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += sliceLength) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    processSlice(items.slice(offset, offset + sliceLength));
  }
}
