import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useMixerHeading} from '../../../../hooks/useMixerHeading';
import Card from '../../../UI/Card';
import Text from '../../../UI/Text';
import MixerActions from '../MixerActions';
import MixerControls from '../MixerControls';
import {styles} from './styles';

/** The mixer beside the catalogue on a tablet. */
export default function MixerPane(): ReactElement {
  const {title, subtitle} = useMixerHeading();
  return (
    <ScrollView alwaysBounceVertical={false} indicatorStyle="white">
      <Card variant="inset" style={styles.card}>
        <View>
          <Text role="heading" variant="title2" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <MixerControls />
        <MixerActions />
      </Card>
    </ScrollView>
  );
}
