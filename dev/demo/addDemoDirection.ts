import { loadLifeAreas, saveLifeArea } from '@/repositories/direction/lifeAreas';
import { loadMissionText, saveMission } from '@/repositories/direction/mission';
import type { Services } from '@/services/createServices';
import { PALETTE } from '@/shared/constants/colors';
import { toNameKey } from '@/shared/utils/text';

const MISSION =
  'Do careful work, stay strong enough for long days outside, and be there for the people I love.';

const LIFE_AREAS = [
  {
    name: 'Health',
    icon: 'heart',
    color: PALETTE.green.light,
    description: 'Half marathon in May',
  },
  {
    name: 'Work',
    icon: 'briefcase',
    color: PALETTE.blue.light,
    description: 'Fewer projects, done better',
  },
  {
    name: 'Family',
    icon: 'home',
    color: PALETTE.violet.light,
    description: 'Sunday dinners, no phones',
  },
  {
    name: 'Learning',
    icon: 'book-open',
    color: PALETTE.amber.light,
    description: 'Conversational Spanish',
  },
] as const;

export async function addDemoDirection(services: Services): Promise<void> {
  if ((await loadMissionText(services)) === '') {
    await saveMission(services, MISSION);
  }
  const existingAreas = await loadLifeAreas(services);
  for (const area of LIFE_AREAS) {
    if (!existingAreas.some(({ name }) => toNameKey(name) === toNameKey(area.name))) {
      await saveLifeArea(services, services.generateId(), area);
    }
  }
}
