import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFormatter } from '@/shared/domain/formatter';
import { LocalContext } from '@/shared/hooks/useLocalContext';

import { DeviceTimePicker } from '../DeviceTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LOCAL_CONTEXT = {
  formatter: createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, '2027-01-11'),
};

/** Returns the options that the library receives for 07:05. */
async function openPicker(onChange) {
  await render(
    <LocalContext value={LOCAL_CONTEXT}>
      <DeviceTimePicker accessibilityLabel="Time" minuteOfDay={425} onChange={onChange} />
    </LocalContext>,
  );
  if (Platform.OS === 'ios') {
    return screen.getByLabelText('Time').props;
  }
  await fireEvent.press(screen.getByRole('button', { name: 'Time, 07:05' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('passes minuteOfDay as a GMT time', async () => {
  expect(await openPicker(jest.fn())).toMatchObject({
    mode: 'time',
    timeZoneName: 'GMT',
    value: new Date('2001-01-01T07:05Z'),
  });
});

it('reports the picked GMT time as minuteOfDay', async () => {
  const onChange = jest.fn();
  const options = await openPicker(onChange);

  options.onValueChange({}, new Date('2001-01-01T23:59Z'));

  expect(onChange).toHaveBeenCalledWith(1439);
});
