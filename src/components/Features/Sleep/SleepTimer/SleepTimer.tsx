import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {ReactElement} from 'react';
import type {Instant} from '../../../../domain/time/types';
import {useNow} from '../../../../hooks/useNow';
import {collapseQuantityParts, getTimerParts} from '../../../../i18n/formatDuration';
import Quantity from '../../../UI/Quantity';

type Props = {startAt: Instant};

export default function SleepTimer({startAt}: Props): ReactElement {
  const seconds = differenceInSeconds(useNow('second'), startAt);
  const parts = collapseQuantityParts(getTimerParts(seconds));
  return <Quantity parts={parts} size="display" align="center" isTabular />;
}
