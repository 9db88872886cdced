import {subMinutes} from 'date-fns/subMinutes';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../constants/routes';
import {findLastEventTime} from '../../../domain/diary/recentEntries';
import {useCloseScreen} from '../../../hooks/useCloseScreen';
import {useDiaryOwnerName} from '../../../hooks/diary/useDiaryOwnerName';
import {useDiaryQuery} from '../../../hooks/diary/useDiaryQuery';
import {useHideToastOnMount} from '../../../hooks/useHideToastOnMount';
import {useNow} from '../../../hooks/useNow';
import {useQuickLog} from '../../../hooks/diary/useQuickLog';
import {useReplaceWithEditor} from '../../../hooks/diary/useReplaceWithEditor';
import {formatTimeAgo} from '../../../i18n/formatDiaryDates';
import {joinDetails} from '../../../i18n/formatEntry';
import BackdateChips from '../../Features/Diary/BackdateChips';
import DiaperKindTiles from '../../Features/Diary/DiaperKindTiles';
import EntryIcon from '../../Features/Diary/EntryIcon';
import QuickFeedTiles from '../../Features/Diary/QuickFeedTiles';
import Button from '../../UI/Button';
import BottomSheet from '../BottomSheet';

/** Logs a feed or a diaper with one more tap. */
export default function QuickLogSheet({route}: ScreenProps<'QuickLog'>): ReactElement {
  const {type} = route.params;
  const {t} = useTranslation();
  useHideToastOnMount();
  const now = useNow();
  const ownerName = useDiaryOwnerName();
  const replaceWithEditor = useReplaceWithEditor();
  const {logBottle, logDiaper, startFeedTimer} = useQuickLog(useCloseScreen());
  const [minutesAgo, setMinutesAgo] = useState(0);
  const lastAt = useDiaryQuery((entriesByMonth, babyId) =>
    findLastEventTime(entriesByMonth, babyId, type, now),
  );
  const lastEvent =
    lastAt && t(`diary.quickLog.last.${type}`, {elapsed: formatTimeAgo(lastAt, now)});
  const getTime = (): Date => subMinutes(new Date(), minutesAgo);

  return (
    <BottomSheet
      title={t(`diary.types.${type}`)}
      subtitle={joinDetails([ownerName, lastEvent])}
      leading={<EntryIcon type={type} />}>
      <BackdateChips minutesAgo={minutesAgo} onChange={setMinutesAgo} />
      {type === 'diaper' ? (
        <DiaperKindTiles onPress={kind => logDiaper(kind, getTime())} />
      ) : (
        <QuickFeedTiles
          onStartSide={side => startFeedTimer(side, getTime())}
          onRepeatBottle={amountMl => logBottle(amountMl, getTime())}
        />
      )}
      <Button
        variant="text"
        label={t('diary.quickLog.details')}
        onPress={() => replaceWithEditor({type})}
      />
    </BottomSheet>
  );
}
