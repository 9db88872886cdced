import type {ComponentType} from 'react';

export type DatePickerRequest = {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  maximumDate?: Date;
};

export type PickerViewProps = DatePickerRequest & {onChange: (value: Date) => void};

/** Android shows system dialogs. iOS has only a view, which the app presents in a sheet. */
export type DatePicker =
  | {presentation: 'dialog'; pickDate(request: DatePickerRequest): Promise<Date | null>}
  | {presentation: 'inline'; PickerView: ComponentType<PickerViewProps>};
