import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { LIGHT_THEME } from '../ui';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it('passes calendar days in local time, and on iOS waits for confirmation', async () => {
  const onSelect = jest.fn();
  await render(
    <PaperProvider theme={LIGHT_THEME}>
      <NativeDatePicker
        title="Дата"
        initialDate="2027-01-05"
        maximumDate="2027-01-08"
        onSelect={onSelect}
        onDismiss={jest.fn()}
      />
    </PaperProvider>,
  );
  const [pickerProps] = DateTimePicker.mock.lastCall;
  expect(pickerProps).toMatchObject({ value: new Date(2027, 0, 5), maximumDate: new Date(2027, 0, 8) });

  await act(() => pickerProps.onValueChange({}, new Date(2027, 0, 3, 23, 59)));
  expect(onSelect).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByText('Готово'));
  expect(onSelect.mock.calls).toEqual([['2027-01-03']]);
});
