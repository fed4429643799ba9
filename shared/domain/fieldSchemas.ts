import * as v from 'valibot';

import { normalizeDigits } from '@/shared/utils/digits';
import { UserError } from '@/shared/utils/errors';
import { toNameKey, truncateText } from '@/shared/utils/text';

import { isLocalDate, MINUTES_PER_DAY } from './localDate';

const MAX_INSTANT = Date.UTC(9999, 0, 1);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const idSchema = v.pipe(v.string(), v.uuid());

/** The id of the only row of a table. */
export const singletonIdSchema = v.literal(1);

export const localDateSchema = v.pipe(v.string(), v.check(isLocalDate, 'Choose a valid date.'));

/** Minutes since local midnight. */
export const minuteOfDaySchema = createIntegerSchema(
  0,
  MINUTES_PER_DAY - 1,
  'Choose a valid time.',
);

/** Epoch milliseconds. */
export const instantSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_INSTANT),
);

export const utcOffsetMinutesSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(-MAX_UTC_OFFSET_MINUTES),
  v.maxValue(MAX_UTC_OFFSET_MINUTES),
);

export const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/, 'Choose a colour.'));

/** Removes what SQLite's drivers cannot read back: NUL, and surrogates that are not in a pair. */
export const untrimmedTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\0\uD800-\uDFFF]/gu, '')),
);

export const storableTextSchema = v.pipe(untrimmedTextSchema, v.trim());

/** Trimmed text of at most `maxLength` user-perceived characters; it may be empty. */
export function createTextSchema(maxLength: number) {
  return v.pipe(
    storableTextSchema,
    v.check(
      (text) => truncateText(text, maxLength) === text,
      `Use ${maxLength.toLocaleString('en')} characters or fewer.`,
    ),
  );
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(emptyMessage));
}

/** Like `createTextSchema`, but accepts null and converts empty text to null. */
export function createOptionalTextSchema(maxLength: number) {
  return v.pipe(
    v.nullable(createTextSchema(maxLength)),
    v.transform((text) => text || null),
  );
}

/** Rejects the name of one of `otherRecords`, ignoring case. `describeConflict` gets that name. */
export function checkUniqueName(
  otherRecords: readonly { name: string }[],
  describeConflict: (existingName: string) => string,
) {
  return v.rawCheck<string>(({ dataset, addIssue }) => {
    const conflict =
      dataset.typed &&
      otherRecords.find(({ name }) => toNameKey(name) === toNameKey(dataset.value));
    if (conflict) {
      addIssue({ message: describeConflict(conflict.name) });
    }
  });
}

export function createIntegerSchema(min: number, max: number, message: string) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** Parses a typed number in any locale's digits and decimal mark. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  // Pasted text can hold invisible direction marks.
  const visibleText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const normalizedText = normalizeDigits(visibleText).trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Adapts `numberSchema` to a text field. */
export function createNumberFieldSchema(numberSchema: v.GenericSchema<number>) {
  return v.pipe(v.string(), v.transform(parseDecimal), numberSchema);
}

/** Returns the parsed `input`, or throws a `UserError` with the first issue's message. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    throw new UserError(result.issues[0].message);
  }
  return result.output;
}
