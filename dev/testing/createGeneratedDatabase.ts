import { generateData, type GeneratorOptions } from '@/dev/generator/generateData';

import { createTestServices } from './createTestServices';

/** Returns the file of a database with generated data, for `createTestServices({ databaseBytes })`. */
export async function createGeneratedDatabase(options: GeneratorOptions): Promise<Uint8Array> {
  const services = await createTestServices();
  await generateData(services, options);
  const databaseBytes = services.adapters.connection.exportBytes();
  services.adapters.connection.close();
  return databaseBytes;
}
