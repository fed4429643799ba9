import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import { logError } from '@/shared/utils/errors';

import { runWrite } from '../runWrite';

const DEBOUNCE_MS = 400;
const MAX_WAIT_MS = 2000;

type Save = () => Promise<unknown>;

export interface Autosave {
  /** `failed` lasts from a failed save until one succeeds. */
  status: 'saved' | 'failed';
  hasPendingSave: boolean;
  /** Replaces the pending save. `save` captures its own record key and text, and is idempotent. */
  scheduleSave: (save: Save) => void;
  /** Runs the pending save now, and resolves to false if it fails. A failed save stays pending. */
  flush: () => Promise<boolean>;
  cancel: () => void;
}

/** While the user types, the screen shows the failed `status`, and a toast would cover the text. */
function saveWithoutToast(save: Save): Promise<boolean> {
  return save().then(
    () => true,
    (error: unknown) => {
      logError(error);
      return false;
    },
  );
}

/** Debounces saves, and flushes when the screen blurs or unmounts or the app backgrounds. */
export function useAutosave(): Autosave {
  const navigation = useNavigation();
  const pendingSave = useRef<Save | null>(null);
  const [status, setStatus] = useState<Autosave['status']>('saved');
  const [hasPendingSave, setHasPendingSave] = useState(false);

  function setPendingSave(save: Save | null) {
    pendingSave.current = save;
    setHasPendingSave(save !== null);
  }

  async function runPendingSave(run: (save: Save) => Promise<boolean>) {
    const save = pendingSave.current;
    if (!save) {
      return true;
    }
    const isSaved = await run(save);
    if (isSaved && pendingSave.current === save) {
      setPendingSave(null);
    }
    setStatus(isSaved ? 'saved' : 'failed');
    return isSaved;
  }

  const flush = () => runPendingSave(runWrite);
  const callDebounced = useDebouncedCallback((callback: () => unknown) => callback(), DEBOUNCE_MS, {
    maxWait: MAX_WAIT_MS,
  });
  const handleExit = useEffectEvent(() => void flush());
  useAppStateChange(() => void flush());
  useEffect(() => {
    const unsubscribe = navigation.addListener('blur', () => handleExit());
    return () => {
      unsubscribe();
      handleExit();
    };
  }, [navigation]);

  return {
    status,
    hasPendingSave,
    flush,
    scheduleSave(save) {
      setPendingSave(save);
      callDebounced(() => runPendingSave(saveWithoutToast));
    },
    cancel() {
      setPendingSave(null);
      setStatus('saved');
    },
  };
}
