import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import type {ReactElement} from 'react';
import type {DatePicker, PickerViewProps} from '../../src/services/datePicker/types';

const INPUT_FORMATS = {
  date: {type: 'date', pattern: 'yyyy-MM-dd'},
  time: {type: 'time', pattern: 'HH:mm'},
  datetime: {type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm"},
};

function BrowserPickerView({title, mode, value, onChange}: PickerViewProps): ReactElement {
  const {type, pattern} = INPUT_FORMATS[mode];

  function handleText(text: string): void {
    const date = parse(text, pattern, value);
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      className="date-input"
      aria-label={title}
      type={type}
      defaultValue={format(value, pattern)}
      onChange={event => handleText(event.target.value)}
    />
  );
}

export function createBrowserDatePicker(): DatePicker {
  return {presentation: 'inline', PickerView: BrowserPickerView};
}
