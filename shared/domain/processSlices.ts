interface Sliceable<Slice> {
  length: number;
  slice(start: number, end: number): Slice;
}

/** Passes `items` to `processSlice` in order, and lets React render and handle touches in between. */
export async function processSlices<Slice>(
  items: Sliceable<Slice>,
  sliceLength: number,
  processSlice: (slice: Slice) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += sliceLength) {
    if (offset > 0) {
      await new Promise((resolve) => setTimeout(resolve));
    }
    processSlice(items.slice(offset, offset + sliceLength));
  }
}
