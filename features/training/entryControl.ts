import type { Control, UseFormReturn } from 'react-hook-form';

import type { EntryFields, ExerciseEntryInput } from '@/shared/domain/training/exerciseEntry';

export type EntryFormHandle = UseFormReturn<EntryFields, unknown, ExerciseEntryInput>;

export type EntryControl = Control<EntryFields, unknown, ExerciseEntryInput>;
