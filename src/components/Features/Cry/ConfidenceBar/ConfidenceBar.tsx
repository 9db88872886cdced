import {type ReactElement, useEffect} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import type {ReasonRanking} from '../../../../domain/cry/ranking/types';
import {durationsMs} from '../../../../theme';
import Text from '../../../UI/Text';
import {REASON_APPEARANCE} from '../reasonAppearance';
import {styles} from './styles';

type Props = {ranking: ReasonRanking};

/** The top score as a bar. It has no percentage, because the score is not a measured accuracy. */
export default function ConfidenceBar({ranking}: Props): ReactElement {
  const {t} = useTranslation();
  const {topReason, secondReason, confidence} = ranking;
  const score = ranking.scores[topReason];
  const shownScore = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({width: `${100 * shownScore.get()}%`}));

  useEffect(() => {
    shownScore.set(withTiming(score, {duration: durationsMs.barGrowth}));
  }, [score, shownScore]);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('cry.result.confidenceLabel', {confidence})}
        style={styles.row}>
        <View style={styles.track}>
          <Animated.View
            style={[styles.fill, {backgroundColor: REASON_APPEARANCE[topReason].color}, fillStyle]}
          />
        </View>
        <Text variant="label">{t('cry.result.confidence')}</Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        <Trans
          i18nKey={`cry.result.secondReason.${confidence}`}
          values={{reason: t(`cry.reasons.${secondReason}`)}}
          components={{bold: <Text variant="bodySmall" weight="bold" />}}
        />
      </Text>
    </View>
  );
}
