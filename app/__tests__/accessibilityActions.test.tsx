import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { createTestServices } from '@/dev/testing/createTestServices';
import { addLifeArea } from '@/dev/testing/directionRecords';
import { writeNote } from '@/dev/testing/noteRecords';
import { loadLifeAreas } from '@/repositories/direction/lifeAreas';

import { AppProviders } from '../AppProviders';
import { RootNavigator } from '../RootNavigator';

const WAIT_OPTIONS = { timeout: 30_000 };

// These tests use real timers, unlike `prepareAppRendering`: with fake ones the Roadmap times out.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function renderTab(name) {
  const initialState = { routes: [{ name: 'Tabs', params: { screen: name } }] };
  return render(
    <GestureHandlerRootView>
      <AppProviders services={services} initialState={initialState}>
        <RootNavigator />
      </AppProviders>
    </GestureHandlerRootView>,
  );
}

function findButton(name) {
  return screen.findByRole('button', { name }, WAIT_OPTIONS);
}

/** Runs the action that a screen reader lists as `label` for the button with `buttonName`. */
async function performAction(buttonName, label) {
  const button = await findButton(buttonName);
  const { name } = button.props.accessibilityActions.find((action) => action.label === label);
  await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

describe('a Roadmap row', () => {
  beforeEach(async () => {
    for (const name of ['Health', 'Work', 'Family']) {
      await addLifeArea(services, name);
    }
    await renderTab('Direction');
  });

  it.each([
    ['Move up', ['Work', 'Health', 'Family']],
    ['Move down', ['Health', 'Family', 'Work']],
  ])('stores the order after %s', async (label, expectedNames) => {
    await performAction(/^Work/, label);

    await waitFor(async () =>
      expect((await loadLifeAreas(services)).map(({ name }) => name)).toEqual(expectedNames),
    );
  });

  it('offers no Move up at the top', async () => {
    const row = await findButton(/^Health/);

    expect(row.props.accessibilityActions).toEqual([{ name: 'moveDown', label: 'Move down' }]);
  });
});

describe('a note row', () => {
  it('deletes the note on Delete', async () => {
    await writeNote(services, { title: 'Shopping' });
    await renderTab('Notes');

    await performAction(/^Shopping/, 'Delete');

    expect(await screen.findByText('No notes yet', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  });
});
