import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {subMinutes} from 'date-fns/subMinutes';
import type {ReactElement} from 'react';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import BackdateChips from '../../BackdateChips';

export default function StartTimeChips(): ReactElement {
  const {value, onChange} = useEntryField('startAt');
  return (
    <BackdateChips
      minutesAgo={differenceInMinutes(new Date(), value)}
      onChange={minutesAgo => onChange(subMinutes(new Date(), minutesAgo).toISOString())}
    />
  );
}
