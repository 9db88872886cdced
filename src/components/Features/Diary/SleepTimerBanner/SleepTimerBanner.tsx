import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isOverlongSleep} from '../../../../domain/diary/runningSleep';
import type {SleepEntry} from '../../../../domain/diary/types';
import {useNow} from '../../../../hooks/useNow';
import {useQuickLog} from '../../../../hooks/diary/useQuickLog';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {getTimerParts, joinQuantityParts} from '../../../../i18n/formatDuration';
import OverlongTimerBanner from '../OverlongTimerBanner';
import TimerBanner from '../TimerBanner';

type Props = {sleep: SleepEntry};

export default function SleepTimerBanner({sleep}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat();
  const {stopSleep} = useQuickLog();
  const now = useNow('second');
  const editorParams = {entryId: sleep.id};

  if (isOverlongSleep(sleep, now)) {
    return <OverlongTimerBanner type="sleep" startAt={sleep.startAt} editorParams={editorParams} />;
  }
  return (
    <TimerBanner
      type="sleep"
      caption={t('diary.timers.asleepSince', {time: formatTime(sleep.startAt)})}
      title={joinQuantityParts(getTimerParts(differenceInSeconds(now, sleep.startAt)))}
      editorParams={editorParams}
      onStop={stopSleep}
    />
  );
}
