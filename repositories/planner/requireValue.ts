import { UserError } from '@/shared/utils/errors';

/** Returns `value`, a part of a task that a write needs, or throws if the task is gone. */
export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new UserError('This task no longer exists.');
  }
  return value;
}
