import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {ReactElement} from 'react';
import type {Instant} from '../../../../domain/time/types';
import {useNow} from '../../../../hooks/useNow';
import {getTimerParts, joinQuantityParts} from '../../../../i18n/formatDuration';
import Quantity from '../../../UI/Quantity';

type Props = {startAt: Instant};

export default function SleepTimer({startAt}: Props): ReactElement {
  const [first, ...rest] = getTimerParts(differenceInSeconds(useNow('second'), startAt));
  // Only the leading number is large, so the seconds tick quietly.
  const parts = [{value: first.value, unit: `${first.unit} ${joinQuantityParts(rest)}`.trim()}];
  return <Quantity parts={parts} size="display" align="center" isTabular />;
}
