import {minutesInDay} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ElapsedTime, Need} from '../../../../domain/cry/ranking/types';
import {formatDuration} from '../../../../i18n/formatDuration';
import {entryColors} from '../../../../theme';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {entryIcons} from '../../Diary/EntryIcon/entryIcons';
import {styles} from './styles';

type Props = {need: Need; elapsedTime: ElapsedTime; onPress: () => void};

/** A feed or diaper from before a long night is stale as evidence, but it was logged. */
function getDisplayedMinutes(need: Need, elapsedTime: ElapsedTime): number | null {
  if (elapsedTime.status === 'unlogged') {
    return null;
  }
  const {status, minutes} = elapsedTime;
  const isOutdated = need === 'sleep' ? status === 'stale' : minutes >= minutesInDay;
  return isOutdated ? null : minutes;
}

export default function ElapsedTimeChip({need, elapsedTime, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const Icon = entryIcons[need];
  const isRunning = elapsedTime.status === 'running';
  const minutes = getDisplayedMinutes(need, elapsedTime);
  const isKnown = minutes !== null;
  return (
    <Touchable onPress={onPress} style={styles.chip}>
      <View style={styles.labelRow}>
        <Icon size={16} color={entryColors[need]} />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          style={styles.label}>
          {t(isRunning && need !== 'diaper' ? `cry.elapsed.${need}Running` : `cry.elapsed.${need}`)}
        </Text>
      </View>
      <Text
        weight={isKnown ? 'semiBold' : 'regular'}
        color={isKnown ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}>
        {isKnown ? formatDuration(minutes) : t('cry.elapsed.unknown')}
      </Text>
    </Touchable>
  );
}
