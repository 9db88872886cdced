import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {routes} from '../../../../constants/routes';
import {type Need, NEEDS} from '../../../../domain/cry/ranking/types';
import {useElapsedTimes} from '../../../../hooks/cry/useElapsedTimes';
import {useOpenTab} from '../../../../hooks/useOpenTab';
import ElapsedTimeChip from '../ElapsedTimeChip';
import {styles} from './styles';

/** Time since the last feed, waking and diaper. Each chip opens the place to log it. */
export default function ElapsedTimeRow(): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const elapsedTimes = useElapsedTimes();

  function openLog(need: Need): void {
    if (need === 'sleep') {
      openTab(routes.SLEEP);
    } else if (elapsedTimes[need].status === 'running') {
      openTab(routes.DIARY);
    } else {
      navigation.navigate(routes.QUICK_LOG, {type: need});
    }
  }

  return (
    <View style={styles.row}>
      {NEEDS.map(need => (
        <ElapsedTimeChip
          key={need}
          need={need}
          elapsedTime={elapsedTimes[need]}
          onPress={() => openLog(need)}
        />
      ))}
    </View>
  );
}
