import type { RepositoryContext } from '@/repositories/database';
import {
  deleteLifeArea,
  loadLifeAreas,
  reorderLifeAreas,
  saveLifeArea,
} from '@/repositories/direction/lifeAreas';
import { loadLifeAreaOverview, loadLifeAreaTasks } from '@/repositories/direction/lifeAreaTasks';
import {
  loadMissionEditorText,
  saveMission,
  saveMissionDraft,
} from '@/repositories/direction/mission';
import { loadDirection } from '@/repositories/direction/roadmap';
import type { LifeArea } from '@/shared/domain/direction/lifeArea';
import { getToday } from '@/shared/domain/timeZone';

import { RARE_WRITE, type Operation } from './operation';

const FIRST_PAGE = { after: null, limit: 40 };

async function loadFirstArea(context: RepositoryContext): Promise<LifeArea> {
  const [area] = await loadLifeAreas(context);
  if (!area) {
    throw new Error('The generated data has no life area');
  }
  return area;
}

export const DIRECTION_OPERATIONS: Operation[] = [
  {
    name: 'loadDirection',
    kind: 'read',
    prepare: (services) => () => loadDirection(services, getToday(services.clock)),
  },
  {
    name: 'loadMission',
    kind: 'read',
    prepare: (services) => () => loadMissionEditorText(services),
  },
  { name: 'loadLifeAreas', kind: 'read', prepare: (services) => () => loadLifeAreas(services) },
  {
    name: 'loadLifeAreaOverview',
    kind: 'read',
    isBounded: false,
    async prepare(services) {
      const { id } = await loadFirstArea(services);
      return () => loadLifeAreaOverview(services, id, getToday(services.clock));
    },
  },
  {
    name: 'loadLifeAreaTasks',
    kind: 'read',
    async prepare(services) {
      const { id } = await loadFirstArea(services);
      return () => loadLifeAreaTasks(services, FIRST_PAGE, id);
    },
  },
  {
    name: 'loadNextLifeAreaTaskPage',
    kind: 'read',
    async prepare(services) {
      const { id } = await loadFirstArea(services);
      const tasks = await loadLifeAreaTasks(services, { after: null, limit: 1000 }, id);
      const after = tasks.find((task) => task.isCompleted) ?? null;
      return () => loadLifeAreaTasks(services, { ...FIRST_PAGE, after }, id);
    },
  },
  {
    name: 'saveMission',
    kind: 'write',
    prepare: (services) => () => saveMission(services, `Mission ${services.generateId()}`),
  },
  {
    name: 'saveMissionDraft',
    kind: 'write',
    prepare: (services) => () => saveMissionDraft(services, services.generateId().repeat(60)),
  },
  {
    name: 'saveLifeArea',
    kind: 'write',
    async prepare(services) {
      const area = await loadFirstArea(services);
      return () => saveLifeArea(services, area.id, { ...area, description: services.generateId() });
    },
  },
  {
    name: 'reorderLifeAreas',
    kind: 'write',
    async prepare(services) {
      const lifeAreaIds = (await loadLifeAreas(services)).map(({ id }) => id).reverse();
      return () => reorderLifeAreas(services, lifeAreaIds);
    },
  },
  {
    name: 'deleteLifeArea',
    ...RARE_WRITE,
    needsFreshDatabase: true,
    async prepare(services) {
      const area = await loadFirstArea(services);
      return () => deleteLifeArea(services, area.id);
    },
  },
];
