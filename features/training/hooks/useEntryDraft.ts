import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { useAutosave, useServices } from '@/features/core';
import { deleteEntryDraft, saveEntryDraft } from '@/repositories/training/entryDrafts';
import type { EntryDraft, EntryFields } from '@/shared/domain/training/exerciseEntry';

/** Stores the form's unsaved input as it changes, so that it survives a kill. */
export function useEntryDraft<Output>(
  form: UseFormReturn<EntryFields, unknown, Output>,
  key: Omit<EntryDraft, 'fields'>,
) {
  const services = useServices();
  const autosave = useAutosave();
  const { isDirty } = useFormState({ control: form.control });
  const watchedFields = useWatch({ control: form.control });
  // A resumed draft reaches the form after its first render, which must not delete that draft.
  const wasDirty = useRef(false);
  const isSubmitted = useRef(false);

  const scheduleUpdate = useEffectEvent(() => {
    if (isSubmitted.current) {
      return;
    }
    const draft = { ...key, fields: form.getValues() };
    if (isDirty) {
      wasDirty.current = true;
      autosave.scheduleSave(() => saveEntryDraft(services, draft));
    } else if (wasDirty.current) {
      autosave.scheduleSave(() => deleteEntryDraft(services, key.id));
    }
  });
  useEffect(() => scheduleUpdate(), [watchedFields, isDirty]);

  return {
    /** Runs the `write` that replaces the draft. No later change stores one, unless that fails. */
    submitDraft: <Result>(write: () => Promise<Result>): Promise<Result> => {
      isSubmitted.current = true;
      autosave.cancel();
      return write().catch((error: unknown) => {
        isSubmitted.current = false;
        autosave.scheduleSave(() => saveEntryDraft(services, { ...key, fields: form.getValues() }));
        throw error;
      });
    },
    discardDraft: () => {
      autosave.cancel();
      return deleteEntryDraft(services, key.id);
    },
  };
}
