import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {NapCountdown} from '../../../../domain/sleep/napCountdown';
import {predictNextNap} from '../../../../domain/sleep/napPrediction';
import type {DiarySnapshot} from '../../../../domain/sleep/types';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import Text from '../../../UI/Text';

type Props = {snapshot: DiarySnapshot; countdown: NapCountdown};

/** The personal prediction until its range has passed, and otherwise advice for the phase. */
export default function NapAdvice({snapshot, countdown: {phase, wakeTime}}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat();
  const babyText = getBabyTextOptions(snapshot.baby);
  const prediction = predictNextNap(snapshot, wakeTime);

  // A time to the minute would suggest a precision that the prediction lacks.
  function formatRoundedTime(time: Date, roundingMethod: 'floor' | 'round' | 'ceil'): string {
    return formatTime(roundToNearestMinutes(time, {nearestTo: 5, roundingMethod}));
  }

  function getMessage(): {title: string; body: string} {
    if (prediction && snapshot.now <= prediction.latestTime) {
      const isAhead = snapshot.now < prediction.time;
      return {
        title: t(isAhead ? 'sleep.prediction.title' : 'sleep.prediction.dueTitle', {
          ...babyText,
          time: formatRoundedTime(prediction.time, 'round'),
        }),
        body: t('sleep.prediction.range', {
          ...babyText,
          earliest: formatRoundedTime(prediction.earliestTime, 'floor'),
          latest: formatRoundedTime(prediction.latestTime, 'ceil'),
        }),
      };
    }
    return {
      title: t(`sleep.advice.${phase}.title`),
      body:
        !prediction && phase === 'tooEarly'
          ? t('sleep.prediction.needsHistory', babyText)
          : t(`sleep.advice.${phase}.body`),
    };
  }

  const {title, body} = getMessage();
  return (
    <View accessible>
      <Text variant="label" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {body}
      </Text>
    </View>
  );
}
