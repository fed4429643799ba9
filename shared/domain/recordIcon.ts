import * as v from 'valibot';

/** The Feather icons that a life area or a training category can have. */
export const RECORD_ICONS = [
  'heart',
  'activity',
  'briefcase',
  'home',
  'book-open',
  'users',
  'sun',
  'moon',
  'zap',
  'wind',
  'droplet',
  'target',
  'trending-up',
  'award',
  'anchor',
  'map',
  'globe',
  'music',
  'camera',
  'pen-tool',
  'tool',
  'coffee',
  'dollar-sign',
  'smile',
] as const;

export type RecordIcon = (typeof RECORD_ICONS)[number];

/** Null shows the initial of the record's name. */
export const recordIconSchema = v.optional(v.nullable(v.picklist(RECORD_ICONS)), null);
