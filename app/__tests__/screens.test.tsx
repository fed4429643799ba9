import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { loadDemoData } from '@/dev/demo/loadDemoData';
import { createTestServices } from '@/dev/testing/createTestServices';
import { addSampleRacePlan, createSamplePlanRequest } from '@/dev/testing/racePlanRecords';
import { runNorth } from '@/dev/testing/recorderDriver';
import { startMeditationTimer } from '@/repositories/meditation/timer';
import { showToast } from '@/shared/components/overlays/toastStore';

import { AppProviders } from '../AppProviders';
import { RootNavigator } from '../RootNavigator';
import { SCREENS } from '../screens';
import { prepareAppRendering } from './prepareAppRendering';

const TIME = '2027-01-21T09:00:00Z';
const WEEK_AHEAD = { startDate: '2027-01-25', endDate: '2027-01-31' };

async function selectId({ database }, source) {
  const row = await database.read((reader) => reader.getFirst(`SELECT id FROM ${source}`));
  return row.id;
}

async function selectRunParams(services) {
  return { runId: await selectId(services, 'Run WHERE movingSeconds = 1594') };
}

async function selectHealthParams(services) {
  return { lifeAreaId: await selectId(services, `LifeArea WHERE name = 'Health'`) };
}

async function recordOneKilometer(services) {
  await services.recorder.startRun({ mode: 'open' });
  await runNorth(services, { toMeters: 1000, seconds: 300 });
}

async function startTimer(services) {
  await startMeditationTimer(services);
  return {};
}

/** A case names one `text` or input `value` that shows only after the screen has loaded. */
const TAB_CASES = {
  Today: { text: 'Call Mum' },
  Run: { text: /^8\.20/ },
  Log: { text: 'Yoga' },
  Direction: { text: 'Half marathon in May' },
  Notes: { text: 'After the long run' },
};

/** `prepare` adds any records that the demo data lacks, and returns the route's params. */
const ROUTE_CASES = {
  TaskEditor: {
    prepare: async (services) => ({
      taskId: await selectId(services, `Task WHERE title = 'Call Mum'`),
    }),
    value: 'Call Mum',
  },
  History: { text: 'Call Mum' },
  Search: { text: 'Find anything' },
  PlanAhead: { text: /Tomorrow$/ },
  Series: {
    prepare: async (services) => ({
      seriesId: await selectId(services, `RepeatSeries WHERE title = 'Stretch'`),
    }),
    text: 'In a row',
  },
  RunSetup: { prepare: () => ({}), text: 'Just run' },
  LiveRun: { prepare: recordOneKilometer, text: '5:00' },
  RunSummary: {
    prepare: async (services) => {
      await recordOneKilometer(services);
      return { runId: (await services.recorder.endRun()).id };
    },
    text: /^1\.00/,
  },
  RunDetail: { prepare: selectRunParams, text: /^5\.21/ },
  RunEditor: { prepare: selectRunParams, text: 'How did it feel?' },
  RunProgress: { text: 'Average pace' },
  PersonalBests: { text: 'Half marathon' },
  WeeklyGoalEditor: { text: 'Distance a week (km)' },
  RunTrim: { prepare: selectRunParams, text: /^5\.21/ },
  ShareComposer: { prepare: selectRunParams, text: /^5\.21/ },
  TreadmillRunEditor: { text: 'Distance (km)' },
  RacePlan: { prepare: addSampleRacePlan, text: 'Week 1 of 4' },
  RacePlanEditor: { prepare: () => ({}), text: 'Running days' },
  RacePlanPreview: {
    prepare: async (services) => ({ request: await createSamplePlanRequest(services) }),
    text: '12 weeks',
  },
  RunImport: { text: 'Choose files' },
  ExerciseEntryEditor: {
    prepare: async (services) => ({
      entryId: await selectId(services, `ExerciseEntry WHERE note = 'Slow flow'`),
    }),
    value: 'Slow flow',
  },
  ExerciseCategories: { text: 'Cycling' },
  ExerciseCategoryEditor: {
    prepare: async (services) => ({
      categoryId: await selectId(services, `ExerciseCategory WHERE name = 'Yoga'`),
    }),
    value: 'Yoga',
  },
  MeditationSessionEditor: {
    prepare: async (services) => ({
      sessionId: await selectId(services, `MeditationSession WHERE note = 'Body scan'`),
    }),
    value: 'Body scan',
  },
  Meditation: { prepare: startTimer, text: 'Slow is smooth, smooth is fast.' },
  MeditationTimerEditor: { prepare: startTimer, text: 'How long did you meditate?' },
  Exercise: { prepare: () => ({ name: 'Squat' }), text: /×/ },
  UnfinishedTasks: { prepare: () => ({ weekAhead: WEEK_AHEAD }), text: 'Book dentist' },
  WeekAhead: { prepare: () => ({ weekAhead: WEEK_AHEAD }), text: /Nothing planned yet|Someday/ },
  ReminderSettings: { text: 'Morning summary' },
  MantraEditor: { value: 'Slow is smooth, smooth is fast.' },
  MissionEditor: { value: /^Do careful work/ },
  LifeArea: { prepare: selectHealthParams, text: 'Evening run' },
  LifeAreaEditor: { prepare: selectHealthParams, value: 'Half marathon in May' },
  Day: { prepare: () => ({ date: '2027-01-20' }), text: /^8\.20/ },
  WeeklyReview: { text: 'Health' },
  NoteEditor: {
    prepare: async (services) => ({
      noteId: await selectId(services, `Note WHERE title = 'Books to find'`),
    }),
    value: 'Books to find',
  },
  Settings: { text: 'Kilometres' },
  Backups: { text: 'Keep your data safe' },
  Export: { text: 'Everything in one file' },
  Restore: { text: 'Bring your data back' },
  Erase: { text: 'Erase everything?' },
  RecentlyDeleted: { text: /stay here for 30 days/ },
};

prepareAppRendering();

let databaseBytes;
let services;

beforeAll(async () => {
  const demoServices = await createTestServices({ time: TIME });
  await loadDemoData(demoServices);
  databaseBytes = demoServices.adapters.connection.exportBytes();
});

beforeEach(async () => {
  services = await createTestServices({ time: TIME, databaseBytes });
  jest.spyOn(console, 'error');
});

function renderRoute(name, params) {
  return render(
    <GestureHandlerRootView>
      <AppProviders services={services} initialState={{ routes: [{ name, params }] }}>
        <RootNavigator />
      </AppProviders>
    </GestureHandlerRootView>,
  );
}

async function expectContent({ text, value }) {
  await (text ? screen.findAllByText(text) : screen.findByDisplayValue(value));
  expect(console.error).not.toHaveBeenCalled();
}

describe('tabs', () => {
  it.each(Object.keys(TAB_CASES))('renders %s', async (name) => {
    await renderRoute('Tabs', { screen: name });

    await expectContent(TAB_CASES[name]);
  });

  it('renders the Calm segment of Log', async () => {
    await renderRoute('Tabs', { screen: 'Log', params: { segment: 'meditation' } });

    await expectContent({ text: /Body scan/ });
  });

  it('renders the Mantra segment of Log', async () => {
    await renderRoute('Tabs', { screen: 'Log', params: { segment: 'mantra' } });

    await expectContent({ text: /Slow is smooth/ });
  });
});

describe('routes', () => {
  it('has a case for every route', () => {
    expect(Object.keys(ROUTE_CASES).sort()).toEqual(Object.keys(SCREENS).sort());
  });

  it.each(Object.keys(ROUTE_CASES))('renders %s', async (name) => {
    const { prepare, ...content } = ROUTE_CASES[name];

    await renderRoute(name, await prepare?.(services));

    await expectContent(content);
  });
});

describe('parts that render on demand', () => {
  it('renders the calendar sheet of a form', async () => {
    // The sheet warns that the mocked ScrollView has no native handle.
    jest.spyOn(console, 'warn').mockImplementation();
    await renderRoute('TaskEditor', {});

    await fireEvent.press(await screen.findByRole('button', { name: /, Today$/ }));

    await expectContent({ text: 'January 2027' });
  });

  it('renders a confirmation dialog', async () => {
    await renderRoute('TaskEditor', await ROUTE_CASES.TaskEditor.prepare(services));

    await fireEvent.press(await screen.findByRole('button', { name: 'Delete task' }));

    await expectContent({ text: 'Cancel' });
  });

  it('renders the bars of a chart after its layout', async () => {
    await renderRoute('Tabs', { screen: 'Log' });
    const chart = await screen.findByRole('img');
    const emptyChart = JSON.stringify(chart.toJSON());

    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    expect(JSON.stringify(chart.toJSON()).length).toBeGreaterThan(emptyChart.length);
    expect(console.error).not.toHaveBeenCalled();
  });
});

describe('a toast', () => {
  beforeEach(async () => {
    await renderRoute('Tabs', { screen: 'Notes' });
    await screen.findByRole('tab', { name: 'Notes' });
    await act(() => showToast('Saved'));
  });

  it('stays above a tall bottom bar', async () => {
    const bottomBar = screen.getByRole('tab', { name: 'Notes' }).parent.parent;

    await fireEvent(bottomBar, 'layout', { nativeEvent: { layout: { height: 120 } } });

    const hosts = screen.container.queryAll(
      ({ props }) => StyleSheet.flatten(props.style)?.bottom === 128,
    );
    expect(within(hosts[0]).getByText('Saved')).toBeOnTheScreen();
  });

  it('closes on a tap', async () => {
    await fireEvent.press(screen.getByText('Saved'));

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });
});
