import type { RepositoryContext } from '@/repositories/database';
import { saveLifeArea } from '@/repositories/direction/lifeAreas';
import { PALETTE } from '@/shared/constants/colors';

/** Creates a life area, and returns its id. */
export async function addLifeArea(context: RepositoryContext, name: string): Promise<string> {
  const lifeAreaId = context.generateId();
  await saveLifeArea(context, lifeAreaId, { name, color: PALETTE.green.light, description: null });
  return lifeAreaId;
}
