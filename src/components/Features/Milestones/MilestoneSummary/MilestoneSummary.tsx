import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hasCorrectedAge} from '../../../../domain/babies/age';
import type {BabyProfile} from '../../../../domain/babies/types';
import {MILESTONES} from '../../../../domain/milestones/milestones';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import SegmentedProgressRing from '../../../UI/SegmentedProgressRing';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {baby: BabyProfile; achievedCount: number};

export default function MilestoneSummary({baby, achievedCount}: Props): ReactElement {
  const {t} = useTranslation();
  const textOptions = getBabyTextOptions(baby);
  const totalCount = MILESTONES.length;
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={t('milestones.progressLabel', {achievedCount, totalCount})}>
        <SegmentedProgressRing segmentCount={totalCount} filledCount={achievedCount} size={152}>
          <Text variant="display">{achievedCount}</Text>
          <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t('milestones.ofTotal', {totalCount})}
          </Text>
        </SegmentedProgressRing>
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="title2">
          {t('milestones.heading', textOptions)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {hasCorrectedAge(baby) ? t('milestones.correctedAge', textOptions) : t('milestones.pace')}
        </Text>
      </View>
    </View>
  );
}
