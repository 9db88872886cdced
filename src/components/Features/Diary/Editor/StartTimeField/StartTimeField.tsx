import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {resolvePastClockTime} from '../../../../../domain/time/resolveClockTime';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import DateTimeField from '../../../../UI/DateTimeField';

type Props = {
  /** Defaults to "Time". */
  label?: string;
};

export default function StartTimeField({label}: Props): ReactElement {
  const {t} = useTranslation();
  const {value, error, onChange} = useEntryField('startAt');
  return (
    <DateTimeField
      label={label ?? t('diary.editor.time')}
      value={value}
      error={error}
      onChange={time => onChange(resolvePastClockTime(time, new Date()).toISOString())}
    />
  );
}
