import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { prepareAppRendering } from '@/app/__tests__/prepareAppRendering';
import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/RootNavigator';
import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTitles } from '@/dev/testing/plannerHelpers';
import { createTask } from '@/repositories/planner/tasks';

const TODAY = '2027-01-11';

prepareAppRendering();

let services;
beforeEach(async () => {
  services = await createTestServices();
  await createTask(services, { title: 'Urgent', dueDate: TODAY, priority: 'high' });
  for (const title of ['First', 'Second', 'Third']) {
    await createTask(services, { title, dueDate: TODAY });
  }
  await render(
    <GestureHandlerRootView>
      <AppProviders services={services}>
        <RootNavigator />
      </AppProviders>
    </GestureHandlerRootView>,
  );
});

const findRow = (name) => screen.findByRole('button', { name });

it.each([
  ['Urgent, High', []],
  ['First', ['Move down']],
  ['Second', ['Move up', 'Move down']],
  ['Third', ['Move up']],
])('offers the row "%s" only the moves within its priority', async (name, expected) => {
  const { accessibilityActions } = (await findRow(name)).props;

  expect(accessibilityActions.map((action) => action.label)).toEqual([
    ...expected,
    'Tomorrow',
    'Pick a day',
  ]);
});

it.each([
  ['moveUp', ['Urgent', 'Second', 'First', 'Third']],
  ['moveDown', ['Urgent', 'First', 'Third', 'Second']],
])('stores the order after the %s action', async (actionName, expected) => {
  await fireEvent(await findRow('Second'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await act(() => loadTitles(services, TODAY))).toEqual(expected);
});
