import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '../Touchable';

let timeStamp = 0;

function tapButton(name, { delayMs = 5000, pageY = 100 } = {}) {
  timeStamp += delayMs;
  const event = { timeStamp, nativeEvent: { pageX: 40, pageY } };
  return fireEvent.press(screen.getByRole('button', { name }), event);
}

async function renderTwoButtons() {
  const onPress = jest.fn();
  await render(
    <>
      <Touchable accessibilityLabel="Save" onPress={() => onPress('Save')} />
      <Touchable accessibilityLabel="Settings" onPress={() => onPress('Settings')} />
    </>,
  );
  return () => onPress.mock.calls.flat();
}

describe('Touchable', () => {
  it('ignores the second tap of a double tap when it hits another control', async () => {
    const listPresses = await renderTwoButtons();

    await tapButton('Save');
    await tapButton('Settings', { delayMs: 150, pageY: 104 });

    expect(listPresses()).toEqual(['Save']);
  });

  it('ignores the second tap of a double tap when the label has changed', async () => {
    const onPress = jest.fn();
    await render(<Touchable accessibilityLabel="Pause" onPress={onPress} />);

    await tapButton('Pause');
    await screen.rerender(<Touchable accessibilityLabel="Resume" onPress={onPress} />);
    await tapButton('Resume', { delayMs: 150 });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts quick taps on one control, as on a stepper', async () => {
    const listPresses = await renderTwoButtons();

    await tapButton('Save');
    await tapButton('Save', { delayMs: 100 });

    expect(listPresses()).toEqual(['Save', 'Save']);
  });

  it('accepts a quick tap on the next row', async () => {
    const listPresses = await renderTwoButtons();

    await tapButton('Save');
    await tapButton('Settings', { delayMs: 100, pageY: 144 });

    expect(listPresses()).toEqual(['Save', 'Settings']);
  });

  it('does not extend the timeout for an ignored tap', async () => {
    const listPresses = await renderTwoButtons();

    await tapButton('Save');
    await tapButton('Settings', { delayMs: 200 });
    await tapButton('Settings', { delayMs: 200 });

    expect(listPresses()).toEqual(['Save', 'Settings']);
  });
});
