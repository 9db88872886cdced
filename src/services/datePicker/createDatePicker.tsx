import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import type {DatePicker, DatePickerRequest, PickerViewProps} from './types';

function IosPickerView({title, onChange, ...pickerProps}: PickerViewProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={title}
      display="spinner"
      themeVariant="dark"
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

function openAndroidDialog(
  mode: 'date' | 'time',
  {value, maximumDate}: DatePickerRequest,
): Promise<Date | null> {
  return new Promise(resolve => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, pickedValue) => resolve(pickedValue),
      onDismiss: () => resolve(null),
    });
  });
}

async function pickAndroidDate(request: DatePickerRequest): Promise<Date | null> {
  if (request.mode !== 'datetime') {
    return openAndroidDialog(request.mode, request);
  }
  // Android has no combined dialog.
  const date = await openAndroidDialog('date', request);
  return date && openAndroidDialog('time', {...request, value: date});
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'ios'
    ? {presentation: 'inline', PickerView: IosPickerView}
    : {presentation: 'dialog', pickDate: pickAndroidDate};
}
