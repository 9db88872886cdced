import {useNavigation} from '@react-navigation/native';
import SunIcon from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import asleepArt from '../../../../assets/svg/illustration-asleep.svg';
import {routes} from '../../../../constants/routes';
import type {SleepEntry} from '../../../../domain/diary/types';
import type {DiarySnapshot} from '../../../../domain/sleep/types';
import {useLayout} from '../../../../hooks/useLayout';
import {getBabyTextOptions} from '../../../../i18n/formatBaby';
import Button from '../../../UI/Button';
import ConcentricCircles from '../../../UI/ConcentricCircles';
import Illustration from '../../../UI/Illustration';
import Text from '../../../UI/Text';
import SleepTimer from '../SleepTimer';
import SleepEstimateCard from './SleepEstimateCard';
import {styles} from './styles';

type Props = {snapshot: DiarySnapshot; entry: SleepEntry; dialWidth: number; onWake: () => void};

export default function AsleepPane({snapshot, entry, dialWidth, onWake}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const babyText = getBabyTextOptions(snapshot.baby);
  const {isShortScreen} = useLayout();
  const estimateCard = <SleepEstimateCard snapshot={snapshot} entry={entry} />;
  return (
    <>
      <View style={styles.dial}>
        <ConcentricCircles size={dialWidth} />
        <View accessible role="timer" style={styles.readout}>
          <Illustration xml={asleepArt} style={styles.illustration} />
          <Text variant="bodySmall" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {t('sleep.asleep.label', babyText)}
          </Text>
          <SleepTimer startAt={entry.startAt} />
        </View>
      </View>
      {!isShortScreen && estimateCard}
      <View>
        <Button label={t('sleep.asleep.wokeUp', babyText)} icon={SunIcon} onPress={onWake} />
        <Button
          label={t('sleep.asleep.changeStart')}
          variant="text"
          onPress={() => navigation.navigate(routes.ENTRY_EDITOR, {entryId: entry.id})}
          style={styles.secondaryAction}
        />
      </View>
      {isShortScreen && estimateCard}
    </>
  );
}
