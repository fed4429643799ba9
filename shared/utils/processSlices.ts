interface Sliceable<Slice> {
  length: number;
  slice(start: number, end: number): Slice;
}

/** On Android a yield waits for the next frame, so a shorter limit would halve the throughput. */
const MAX_BUSY_MS = 25;

let lastYieldTime = -Infinity;

/** Lets React render and handle touches, if the last yield was `MAX_BUSY_MS` or more ago. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - lastYieldTime >= MAX_BUSY_MS) {
    await new Promise((resolve) => setTimeout(resolve));
    lastYieldTime = performance.now();
  }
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
