import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useMixerHeading} from '../../../../hooks/sounds/useMixerHeading';
import FormScrollView from '../../../Layout/FormScrollView';
import Card from '../../../UI/Card';
import Text from '../../../UI/Text';
import MixerActions from '../MixerActions';
import MixerControls from '../MixerControls';
import {styles} from './styles';

/** The mixer beside the catalogue on a tablet. */
export default function MixerPane(): ReactElement {
  const {title, subtitle} = useMixerHeading();
  return (
    <Card variant="inset" style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="title2" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <FormScrollView contentStyle={styles.controls}>
        <MixerControls />
      </FormScrollView>
      <MixerActions />
    </Card>
  );
}
