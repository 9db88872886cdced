import {useTranslation} from 'react-i18next';
import type {CryCheckResult} from '../../domain/cry/cryCheck';
import type {Suggestion} from '../../domain/cry/suggestions';
import {findLatestPastEntry} from '../../domain/diary/futureEntries';
import type {Entry} from '../../domain/diary/types';
import {selectCareSnapshot} from '../../redux/selectors/crySelectors';
import {selectIsPlaying} from '../../redux/selectors/soundSelectors';
import {playCalmingSound} from '../../redux/thunks/playbackThunks';
import {useElapsedTimes} from './useElapsedTimes';
import {useQuickLog} from '../diary/useQuickLog';
import {useNow} from '../useNow';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useUnitFormat} from '../useUnitFormat';

export type SuggestionAction = {
  label: string;
  accessibilityLabel: string;
  /** Replaces the button once the action has been taken. */
  doneLabel: string | null;
  onPress: () => void;
};

/** The one-tap actions of a result. A suggestion without one is only advice. */
export function useSuggestionActions({
  babyId,
  checkedAt,
}: CryCheckResult): Partial<Record<Suggestion, SuggestionAction>> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  // A baby who is fed or changed after a cry has been awake since the check.
  const quickLog = useQuickLog(undefined, new Date(checkedAt));
  const {formatVolume} = useUnitFormat();
  const {entriesByMonth, feedTimer} = useAppSelector(selectCareSnapshot);
  const elapsedTimes = useElapsedTimes();
  const isFeeding = elapsedTimes.feed.status === 'running';
  const isAsleep = elapsedTimes.sleep.status === 'running';
  const isPlaying = useAppSelector(selectIsPlaying);
  const lastFeed = findLatestPastEntry(entriesByMonth, babyId, 'feed', now);
  const lastDiaper = findLatestPastEntry(entriesByMonth, babyId, 'diaper', now);
  const bottleAmountMl = lastFeed?.method === 'bottle' && !feedTimer ? lastFeed.amountMl : null;

  function isLoggedSinceCheck(entry: Entry | null): boolean {
    return entry !== null && entry.startAt >= checkedAt;
  }

  function createAction(
    name: 'feed' | 'bottle' | 'nap' | 'diaper' | 'sound',
    isDone: boolean,
    onPress: () => void,
  ): SuggestionAction {
    const amount = formatVolume(bottleAmountMl ?? 0);
    return {
      label: t(`cry.actions.${name}.label`, {amount}),
      accessibilityLabel: t(`cry.actions.${name}.fullLabel`, {amount}),
      doneLabel: isDone ? t(`cry.actions.${name}.done`) : null,
      onPress,
    };
  }

  return {
    feed: bottleAmountMl
      ? createAction('bottle', isLoggedSinceCheck(lastFeed), () =>
          quickLog.logBottle(bottleAmountMl),
        )
      : createAction('feed', isFeeding, () => quickLog.startFeedTimer()),
    nap: createAction('nap', isAsleep, () => quickLog.startSleep()),
    diaper: createAction('diaper', isLoggedSinceCheck(lastDiaper), () => quickLog.logDiaper('wet')),
    sound: createAction('sound', isPlaying, () => dispatch(playCalmingSound())),
  };
}
