import { toRunName } from '../runName';

it.each([
  '',
  'Untitled',
  '2022-01-02T13:29:39+00:00',
  'May 3, 2024 17:28:05',
  '3. Mai 2024 17:28',
  '5/13/18 4:11 PM',
  '20240529_140526.gpx',
  'Route 2025-09-16 6:15pm',
  'RunnerUp-Running-2024-12-21T14:07:46Z',
  'Amazfit Sport Record',
])('drops the placeholder "%s"', (text) => {
  expect(toRunName(text)).toBeNull();
});

it.each(['Morning Run', '10K', 'Berlin 2024', '20211018 - Cowles', '朝ラン', '🌞⛰️'])(
  'keeps the name "%s"',
  (text) => {
    expect(toRunName(` ${text}\n`)).toBe(text);
  },
);
