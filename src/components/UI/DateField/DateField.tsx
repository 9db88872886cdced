import CalendarIcon from 'lucide-react-native/icons/calendar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePickDate} from '../../../context/DatePickerContext';
import {getDayStart, toCalendarDate} from '../../../domain/time/calendarDate';
import type {CalendarDate} from '../../../domain/time/types';
import {formatCalendarDate} from '../../../i18n/formatTime';
import type {FieldProps} from '../Field/Field';
import PickerField from '../PickerField';

type Props = FieldProps & {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
};

export default function DateField({value, onChange, ...fieldProps}: Props): ReactElement {
  const {t} = useTranslation();
  const pickDate = usePickDate();

  async function openPicker(): Promise<void> {
    const pickedDate = await pickDate({
      title: fieldProps.label,
      mode: 'date',
      value: value ? getDayStart(value) : new Date(),
    });
    if (pickedDate) {
      onChange(toCalendarDate(pickedDate));
    }
  }

  return (
    <PickerField
      {...fieldProps}
      text={value && formatCalendarDate(value)}
      placeholder={t('common.chooseDate')}
      icon={CalendarIcon}
      onPress={openPicker}
    />
  );
}
