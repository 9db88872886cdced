import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Instant} from '../../../../../domain/time/types';
import {useNow} from '../../../../../hooks/useNow';
import {getTimerParts} from '../../../../../i18n/formatDuration';
import SleepDial from '../SleepDial';

type Props = {startAt: Instant};

export default function RunningSleepDial({startAt}: Props): ReactElement {
  const {t} = useTranslation();
  const seconds = differenceInSeconds(useNow('second'), startAt);
  return <SleepDial label={t('diary.editor.asleepFor')} parts={getTimerParts(seconds)} />;
}
