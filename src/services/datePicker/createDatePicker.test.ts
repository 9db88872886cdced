import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import assert from 'node:assert';
import {Platform} from 'react-native';
import {createDatePicker} from './createDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function pickAndroidDateTime() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const datePicker = createDatePicker();
  assert(datePicker.presentation === 'dialog');
  return datePicker.pickDate({
    title: 'Start',
    mode: 'datetime',
    value: new Date('2027-01-14T14:20'),
  });
}

function answerDateDialog(time: string) {
  openDialog.mockImplementationOnce(({onValueChange}) =>
    onValueChange?.({} as never, new Date(time)),
  );
}

test('applies the Android time dialog to the picked date', async () => {
  answerDateDialog('2027-01-13T14:20');
  openDialog.mockImplementationOnce(({value, onValueChange}) =>
    onValueChange?.({} as never, new Date(value.setHours(23, 50))),
  );

  expect(await pickAndroidDateTime()).toEqual(new Date('2027-01-13T23:50'));
});

test('resolves to null when the Android time dialog is dismissed', async () => {
  answerDateDialog('2027-01-13T14:20');
  openDialog.mockImplementationOnce(({onDismiss}) => onDismiss?.());

  expect(await pickAndroidDateTime()).toBeNull();
});
