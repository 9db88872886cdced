import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Text from '../../UI/Text';
import {styles} from './styles';

type Props = {title: string; trailing?: ReactNode};

/** The large title of a tab. */
export default function ScreenHeader({title, trailing}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
