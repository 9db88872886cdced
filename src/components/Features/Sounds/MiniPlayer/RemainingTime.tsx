import {useTranslation} from 'react-i18next';
import {computeRemainingMinutes} from '../../../../domain/sounds/sleepTimer';
import {useNow} from '../../../../hooks/useNow';

type Props = {deadlineMs: number};

/** Render it inside a Text, keyed by `deadlineMs` so that a new timer reads the clock again. */
export default function RemainingTime({deadlineMs}: Props): string {
  const {t} = useTranslation();
  const minutes = computeRemainingMinutes(deadlineMs, useNow().getTime());
  return t('sounds.miniPlayer.remaining', {minutes});
}
