import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Returns a function that takes the id of a record that another screen may create. Calls
 * `onCreated` once, when `records`, the result of a live query, gains that id.
 */
export function useCreatedRecord(
  records: readonly { id: string }[],
  onCreated: (id: string) => void,
): (id: string) => void {
  const pendingId = useRef<string | null>(null);
  const handleCreated = useEffectEvent(onCreated);

  useEffect(() => {
    const record = records.find(({ id }) => id === pendingId.current);
    if (record) {
      pendingId.current = null;
      handleCreated(record.id);
    }
  }, [records]);

  return (id) => {
    pendingId.current = id;
  };
}
