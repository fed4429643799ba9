import type * as v from 'valibot';

import type { SqlValue } from '@/shared/types/sqlConnection';

/** Converts between a field's value and its column's value. Neither is null. */
export interface ColumnCodec {
  encode(value: unknown): SqlValue;
  decode(value: SqlValue): unknown;
}

const IDENTITY_CODEC: ColumnCodec = {
  encode: (value) => value as SqlValue,
  decode: (value) => value,
};

const BOOLEAN_CODEC: ColumnCodec = { encode: Number, decode: Boolean };

const JSON_CODEC: ColumnCodec = {
  encode: (value) => JSON.stringify(value),
  decode: (text) => JSON.parse(text as string) as unknown,
};

const JSON_SCHEMA_TYPES = ['array', 'object', 'record', 'tuple', 'variant'];

/** A boolean is stored as 0 or 1, an array or an object as JSON text, and the rest unchanged. */
export function getColumnCodec(fieldSchema: v.GenericSchema): ColumnCodec {
  if ('wrapped' in fieldSchema) {
    return getColumnCodec(fieldSchema.wrapped as v.GenericSchema);
  }
  if (fieldSchema.type === 'boolean') {
    return BOOLEAN_CODEC;
  }
  return JSON_SCHEMA_TYPES.includes(fieldSchema.type) ? JSON_CODEC : IDENTITY_CODEC;
}
