import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useRegionSettings} from '../../../../hooks/useRegionSettings';
import Text from '../../../UI/Text';
import {styles} from './styles';

const TICKS = [
  {label24: '00:00', label12: '12 am', style: styles.first},
  {label24: '06:00', label12: '6 am', style: styles.inner},
  {label24: '12:00', label12: '12 pm', style: styles.inner},
  {label24: '18:00', label12: '6 pm', style: styles.inner},
  {label24: '24:00', label12: '12 am', style: styles.last},
];

/** The labels under a DayTrack. */
export default function HourAxis(): ReactElement {
  const {uses24HourClock} = useRegionSettings();
  return (
    <View aria-hidden style={styles.row}>
      {TICKS.map(({label24, label12, style}) => (
        <Text
          key={label24}
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={style}>
          {uses24HourClock ? label24 : label12}
        </Text>
      ))}
    </View>
  );
}
