import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readFixture(name: string): Buffer {
  return readFileSync(join(__dirname, '../../fixtures', name));
}
