import type { LocationAccess } from '@/shared/types/location';

/** While-in-use permission is enough: updates that start in the foreground continue when locked. */
export function canRecordWith(access: LocationAccess | undefined): boolean {
  return access === 'whileInUse' || access === 'always';
}
