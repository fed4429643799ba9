import type { RepositoryContext } from '@/repositories/database';

export function selectRows({ database }: RepositoryContext, sql: string): Promise<unknown[]> {
  return database.read((reader) => reader.getAll(sql));
}
