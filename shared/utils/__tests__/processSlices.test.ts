import { processSlices, yieldToEventLoop } from '../processSlices';

it('passes every item once, in order', async () => {
  const slices = [];

  await processSlices([1, 2, 3, 4, 5], 2, (slice) => slices.push(slice));

  expect(slices).toEqual([[1, 2], [3, 4], [5]]);
});

describe('a waiting task', () => {
  let time = 1e9;
  afterEach(() => jest.restoreAllMocks());

  async function listEvents(sliceMs) {
    time += 1000;
    jest.spyOn(performance, 'now').mockImplementation(() => time);
    await yieldToEventLoop();
    const events = [];
    const task = new Promise((resolve) => setTimeout(() => resolve(events.push('task'))));
    await processSlices(['first', 'second'], 1, (slice) => {
      time += sliceMs;
      events.push(...slice);
    });
    await task;
    return events;
  }

  it('runs after a slice that took 25 ms', async () => {
    expect(await listEvents(25)).toEqual(['first', 'task', 'second']);
  });

  it('does not delay slices that are quick', async () => {
    expect(await listEvents(1)).toEqual(['first', 'second', 'task']);
  });
});
