import {lightFormat} from 'date-fns/lightFormat';
import {startOfMinute} from 'date-fns/startOfMinute';
import ClockIcon from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {usePickDate} from '../../../context/DatePickerContext';
import type {Instant} from '../../../domain/time/types';
import {useTimeFormat} from '../../../hooks/useTimeFormat';
import type {FieldProps} from '../Field/Field';
import PickerField from '../PickerField';

type Props = FieldProps & {
  value: Instant | null;
  placeholder?: string;
  /** The picker's initial time while `value` is null. Defaults to the current time. */
  suggestedValue?: Instant;
  /** Outlines the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  onChange: (time: Date) => void;
};

const WALL_CLOCK_PATTERN = 'yyyy-MM-dd HH:mm';

export default function DateTimeField({
  value,
  suggestedValue,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const pickDate = usePickDate();
  const {formatDayAndTime} = useTimeFormat();

  async function openPicker(): Promise<void> {
    const initialTime = new Date(value ?? suggestedValue ?? Date.now());
    const pickedTime = await pickDate({
      title: fieldProps.label,
      mode: 'datetime',
      value: initialTime,
    });
    if (!pickedTime) {
      return;
    }
    // An unchanged wall-clock time keeps its instant, which is ambiguous when clocks go back.
    const isUnchanged =
      lightFormat(pickedTime, WALL_CLOCK_PATTERN) === lightFormat(initialTime, WALL_CLOCK_PATTERN);
    onChange(isUnchanged ? initialTime : startOfMinute(pickedTime));
  }

  return (
    <PickerField
      {...fieldProps}
      text={value && formatDayAndTime(value)}
      icon={ClockIcon}
      onPress={openPicker}
    />
  );
}
