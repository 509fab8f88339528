import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { initializeI18n } from '../i18n/i18n';
import { DatePicker } from './DatePicker';

const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

const systemPicker = Platform.select({
  ios: {
    selectDate(date) {
      fireEvent(screen.getByLabelText('Proposed date'), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
  android: {
    selectDate: (date) => getDialogOptions().onValueChange({}, date),
    cancel: () => getDialogOptions().onDismiss(),
  },
});

function renderPicker() {
  const handlers = { onSelect: jest.fn(), onCancel: jest.fn() };
  render(
    <DatePicker label="Proposed date" value="2027-03-01" minimumDate="2027-03-01" {...handlers} />,
  );
  return handlers;
}

beforeAll(initializeI18n);

test.each(['00:05', '23:55'])('a date picked at %s local time keeps its calendar day', (time) => {
  const { onSelect } = renderPicker();

  systemPicker.selectDate(new Date(`2027-03-28T${time}:00`));

  expect(onSelect).toHaveBeenCalledWith('2027-03-28');
});

test('cancelling selects nothing', () => {
  const { onSelect, onCancel } = renderPicker();

  systemPicker.cancel();

  expect(onCancel).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});
