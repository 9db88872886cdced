import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import avatarArt from '../../../../assets/svg/assistant-avatar.svg';
import Card from '../../../UI/Card';
import Illustration from '../../../UI/Illustration';
import {styles} from './styles';

type Props = {children: ReactNode};

export default function AssistantBubble({children}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Illustration xml={avatarArt} size={32} />
      <Card style={styles.bubble}>{children}</Card>
    </View>
  );
}
