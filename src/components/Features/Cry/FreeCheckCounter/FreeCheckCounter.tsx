import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {countRemainingCryChecks, FREE_CRY_CHECKS_PER_DAY} from '../../../../domain/premium/limits';
import {toCalendarDate} from '../../../../domain/time/calendarDate';
import {useNow} from '../../../../hooks/useNow';
import {useAppSelector} from '../../../../hooks/useStore';
import {selectCryUsage} from '../../../../redux/selectors/crySelectors';
import Text from '../../../UI/Text';
import {styles} from './styles';

export default function FreeCheckCounter(): ReactElement {
  const {t} = useTranslation();
  const usage = useAppSelector(selectCryUsage);
  const remainingCount = countRemainingCryChecks(usage, toCalendarDate(useNow()));
  return (
    <View style={styles.row}>
      {range(FREE_CRY_CHECKS_PER_DAY).map(index => (
        <View key={index} style={[styles.dot, index < remainingCount && styles.remaining]} />
      ))}
      <Text variant="bodySmall" weight="medium" style={styles.label}>
        {t('cry.idle.freeChecks', {remainingCount, totalCount: FREE_CRY_CHECKS_PER_DAY})}
      </Text>
    </View>
  );
}
