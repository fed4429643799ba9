import { useRef } from 'react';

import { runWrite } from '../runWrite';

/** Returns a `runWrite` that ignores a call while an earlier one is pending, as in a double tap. */
export function useExclusiveWrite(): typeof runWrite {
  const isPending = useRef(false);
  return async (write, failureMessage) => {
    if (isPending.current) {
      return false;
    }
    isPending.current = true;
    const isWritten = await runWrite(write, failureMessage);
    isPending.current = false;
    return isWritten;
  };
}
