import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/features/core';

/**
 * Returns a function that reserves an id for another screen to create a record with. Calls
 * `onCreated` once, when `records` gains that id.
 */
export function useCreatedRecord(
  records: readonly { id: string }[],
  onCreated: (id: string) => void,
): () => string {
  const { generateId } = useServices();
  const reservedId = useRef<string | null>(null);
  const handleCreated = useEffectEvent(onCreated);

  useEffect(() => {
    const record = records.find(({ id }) => id === reservedId.current);
    if (record) {
      reservedId.current = null;
      handleCreated(record.id);
    }
  }, [records]);

  return () => {
    reservedId.current = generateId();
    return reservedId.current;
  };
}
