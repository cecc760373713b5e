import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '@/tests/support/renderScreen';
import { NativeDatePicker } from './NativeDatePicker';

/** Returns the options that the system picker received. */
async function openSystemPicker(onChange) {
  await renderScreen(
    <NativeDatePicker label="Date" value="2027-01-08" maxDate="2027-01-10" onChange={onChange} />,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('Date').props;
  await userEvent.press(screen.getByRole('button', { name: 'Date: Jan 8' }));
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

it('offers no date after maxDate', async () => {
  const options = await openSystemPicker(jest.fn());

  expect(options.maximumDate).toEqual(new Date(2027, 0, 10));
});

it('reports the chosen day as a local calendar date', async () => {
  const onChange = jest.fn();
  const options = await openSystemPicker(onChange);

  options.onValueChange({}, new Date(2027, 0, 5, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});
