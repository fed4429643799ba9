import { fireEvent, render, screen } from '@testing-library/react-native';

import { createTestAdapters } from '@/dev/testing/createTestAdapters';
import { createServicesLoader } from '@/services/createServicesLoader';

import { App } from '../App';
import { prepareAppRendering } from './prepareAppRendering';

const OPEN_FAILURE_TITLE = 'Daystride can’t open your data';

prepareAppRendering();

let adapters;

beforeEach(async () => {
  adapters = await createTestAdapters();
});

function renderApp() {
  return render(<App adapters={adapters} loadServices={createServicesLoader(adapters)} />);
}

function pressRetry() {
  return fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
}

describe('start-up', () => {
  it('opens with five tabs', async () => {
    await renderApp();

    const tabs = await screen.findAllByRole('tab');

    expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual([
      'Today',
      'Run',
      'Log',
      'Direction',
      'Notes',
    ]);
  });
});

it('shows the progress of a migration that takes over a second', async () => {
  function loadServices(onMigrationProgress) {
    onMigrationProgress(0.25);
    return new Promise(() => undefined);
  }

  await render(<App adapters={adapters} loadServices={loadServices} />);

  const progressBar = await screen.findByRole('progressbar', {}, { timeout: 10_000 });
  expect(progressBar).toHaveAccessibilityValue({ now: 25 });
});

describe('start-up failure', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('shows the failure screen when the migration fails', async () => {
    adapters.faults.failCommits();

    await renderApp();

    expect(await screen.findByText(OPEN_FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('opens on a retry after the migration failed', async () => {
    adapters.faults.failCommits();
    await renderApp();
    await screen.findByText(OPEN_FAILURE_TITLE);
    adapters.faults.clearFaults();

    await pressRetry();

    expect(await screen.findByText('Add your first task')).toBeOnTheScreen();
  });

  it('offers no recovery while a retry migrates the database', async () => {
    adapters.faults.failCommits();
    await renderApp();
    await screen.findByRole('button', { name: 'Share the data file' });
    adapters.faults.clearFaults();
    adapters.faults.blockWhen((sql) => sql === 'COMMIT');

    await pressRetry();

    expect(screen.queryByRole('button', { name: 'Share the data file' })).toBeNull();
  });

  it('opens on a retry after the settings failed to load', async () => {
    adapters.faults.failWhen((sql) => sql.includes('FROM Settings WHERE'));
    await renderApp();
    await screen.findByText('Daystride can’t read your settings');
    adapters.faults.clearFaults();

    await pressRetry();

    expect(await screen.findByText('Add your first task')).toBeOnTheScreen();
  });
});

describe('render error in one screen', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    adapters.TimePicker = () => {
      throw new Error('TimePicker failed');
    };
    await renderApp();
    await fireEvent.press(await screen.findByRole('tab', { name: 'Log' }));
    await fireEvent.press(await screen.findByRole('button', { name: 'Add training' }));
    await screen.findByText('This screen didn’t open');
  });

  it('leaves the screen below usable', async () => {
    await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('button', { name: 'Add training' })).toBeOnTheScreen();
  });

  it('leads to Export', async () => {
    await fireEvent.press(screen.getByRole('button', { name: 'Export all data' }));

    expect(await screen.findByRole('heading', { name: /^Export/ })).toBeOnTheScreen();
  });
});

describe('render error above the screens', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(adapters, 'getLocale').mockImplementation(() => {
      throw new Error('getLocale failed');
    });
  });

  it('replaces the screens with the failure screen', async () => {
    await renderApp();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('mounts the screens again on a retry', async () => {
    await renderApp();
    await screen.findByText('Something went wrong');
    adapters.getLocale.mockRestore();

    await pressRetry();

    expect(await screen.findByText('Add your first task')).toBeOnTheScreen();
  });
});
