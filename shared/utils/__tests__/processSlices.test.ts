import { processSlices } from '../processSlices';

it('passes every item once, in order', async () => {
  const slices = [];

  await processSlices([1, 2, 3, 4, 5], 2, (slice) => slices.push(slice));

  expect(slices).toEqual([[1, 2], [3, 4], [5]]);
});

it('lets a waiting task run between two slices', async () => {
  const events = [];
  setTimeout(() => events.push('task'));

  await processSlices(['first', 'second'], 1, (slice) => events.push(...slice));

  expect(events).toEqual(['first', 'task', 'second']);
});
