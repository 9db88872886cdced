import {range} from 'd3-array';
import CheckIcon from 'lucide-react-native/icons/check';
import EarIcon from 'lucide-react-native/icons/ear';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SILENCE_DB} from '../../../../domain/audio/levels';
import {isInputAudible, normalizeLevel} from '../../../../domain/cry/inputLevel';
import {useAppSelector} from '../../../../hooks/useStore';
import {colors} from '../../../../theme';
import IconCaption from '../../../UI/IconCaption';
import {BAR_WIDTH, METER_HEIGHT, styles} from './styles';

const BAR_COUNT = 29;

/** The microphone's recent levels, newest on the right. */
export default function LevelMeter(): ReactElement {
  const {t} = useTranslation();
  const levelsDb = useAppSelector(state => state.cry.levelsDb);
  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.bars}>
        {range(BAR_COUNT).map(index => {
          const level = normalizeLevel(levelsDb.at(index - BAR_COUNT) ?? SILENCE_DB);
          const height = Math.max(BAR_WIDTH, level * METER_HEIGHT);
          return (
            <View
              key={index}
              style={[styles.bar, {height, opacity: 0.3 + (0.7 * index) / BAR_COUNT}]}
            />
          );
        })}
      </View>
      {isInputAudible(levelsDb) ? (
        <IconCaption icon={CheckIcon} text={t('cry.recording.goodLevel')} />
      ) : (
        <IconCaption icon={EarIcon} iconColor={colors.primary} text={t('cry.recording.lowLevel')} />
      )}
    </View>
  );
}
