import { createTestServices } from '@/dev/testing/createTestServices';

import { loadMissionText, saveMission } from '../mission';

it('stores the latest text, trimmed', async () => {
  const services = await createTestServices();
  await saveMission(services, 'Work well.');

  await saveMission(services, ' Be kind.\nStay curious.\n');

  expect(await loadMissionText(services)).toBe('Be kind.\nStay curious.');
});

it('removes the mission when its text is cleared', async () => {
  const services = await createTestServices();
  await saveMission(services, 'Work well.');

  await saveMission(services, ' ');

  expect(await loadMissionText(services)).toBe('');
});

it('counts an emoji sequence as one of the 2,000 characters', async () => {
  const services = await createTestServices();

  await saveMission(services, '👩‍👧'.repeat(2000));

  expect(await loadMissionText(services)).toBe('👩‍👧'.repeat(2000));
});

it('rejects 2,001 characters', async () => {
  const services = await createTestServices();

  await expect(saveMission(services, 'x'.repeat(2001))).rejects.toThrow(
    'Use 2,000 characters or fewer.',
  );
});
