/**
 * Each journey starts after a launch with ten years of data and a race plan. A step taps the first
 * control with its `role` (default: button) and `name`. One with a `screen` is measured until
 * `selector` matches, which is that screen's data and nothing on the screen before it.
 */
export const SCREEN_JOURNEYS = [
  [
    { name: 'Upcoming', screen: 'Upcoming', selector: '[aria-label="Weekly café letter"]' },
    {
      role: 'radio',
      name: 'Repeating',
      screen: 'Repeating',
      selector: '[aria-label*="Next: today"]',
    },
    { name: /Daily/, screen: 'a repeating task', selector: '[aria-label^="In a row"]' },
  ],
  [
    { name: 'History', screen: 'History', selector: '[aria-label^="Weekly completion"]' },
    {
      name: 'Open day',
      screen: 'a day',
      selector: ':has([aria-label="Next day"]) + * [role="checkbox"]',
    },
  ],
  [
    { name: 'Settings' },
    {
      name: 'Recently deleted',
      screen: 'Recently deleted',
      selector: '[aria-label="Delete all now"]',
    },
    { name: 'Back' },
    { name: /^Backups/, screen: 'Backups', selector: '[aria-label^="Choose a folder"]' },
  ],
  [
    { role: 'tab', name: 'Run' },
    { name: /^Race plan/, screen: 'the race plan', selector: '[aria-label^="Distance by week"]' },
    { name: 'Back' },
    { name: /^Progress/, screen: 'Progress', selector: '[aria-label^="Distance: "]' },
    { name: 'Personal bests', screen: 'Personal bests', selector: '[aria-label^="Best 1 km"]' },
    { name: /^Best Marathon/, screen: 'a marathon', selector: '[aria-label^="kilometre 1,"]' },
  ],
  [
    { role: 'tab', name: 'Log' },
    { name: /^Strength, /, screen: 'an entry with sets', selector: '[aria-label^="Add set to"]' },
    { name: 'Close' },
    { role: 'radio', name: 'Calm', screen: 'Calm', selector: '[aria-label^="All time"]' },
  ],
  [
    { role: 'tab', name: 'Direction' },
    { name: 'Weekly review', screen: 'the weekly review', selector: '[aria-label^="Running, "]' },
    { name: 'Plan next week', screen: 'unfinished tasks', selector: '[aria-label^="Someday: "]' },
    { name: 'See the week ahead', screen: 'the week ahead', selector: '[aria-label^="Monday, "]' },
  ],
];
