import type { Clock } from '@/shared/types/clock';

/**
 * Calls `listener` at each multiple of `intervalMs` on `clock`, and after a clock change.
 * Returns the unsubscribe function.
 */
export function subscribeToTicks(
  clock: Clock,
  intervalMs: number,
  listener: () => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timeoutId = setTimeout(handleTick, intervalMs - (clock.getTime() % intervalMs));
  }
  function handleTick() {
    clearTimeout(timeoutId);
    listener();
    scheduleTick();
  }
  scheduleTick();
  const unsubscribe = clock.onChange(handleTick);
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
