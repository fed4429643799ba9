import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { prepareAppRendering } from '@/app/__tests__/prepareAppRendering';
import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/RootNavigator';
import { createTestServices } from '@/dev/testing/createTestServices';
import { loadTitles } from '@/dev/testing/plannerHelpers';
import { createTask } from '@/repositories/planner/tasks';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';

prepareAppRendering();

let services;
beforeEach(async () => {
  services = await createTestServices();
  await createTask(services, {
    title: 'Stretch',
    dueDate: TODAY,
    repeat: { rule: 'everyN', intervalDays: 3 },
  });
  await render(
    <GestureHandlerRootView>
      <AppProviders services={services}>
        <RootNavigator />
      </AppProviders>
    </GestureHandlerRootView>,
  );
});

async function performAction(element, actionName) {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('adds the typed task on Return', async () => {
  const field = await screen.findByLabelText('Add a task');
  await fireEvent.changeText(field, 'Shop');

  await fireEvent(field, 'submitEditing');

  expect(await act(() => loadTitles(services, TODAY))).toEqual(['Stretch', 'Shop']);
});

it('moves only that occurrence on the Tomorrow action', async () => {
  await performAction(await screen.findByRole('button', { name: /^Stretch/ }), 'Tomorrow');

  const dates = [TODAY, TOMORROW, '2027-01-14'];
  const titles = await act(() => Promise.all(dates.map((date) => loadTitles(services, date))));
  expect(titles).toEqual([[], ['Stretch'], ['Stretch']]);
});

it('selects the same weekday on the Next week action', async () => {
  await performAction(await screen.findByRole('radio', { name: /11 January/ }), 'nextWeek');

  expect(await screen.findByRole('radio', { name: /18 January/ })).toBeChecked();
});
