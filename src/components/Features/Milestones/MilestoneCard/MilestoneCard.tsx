import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import starArt from '../../../../assets/svg/assistant-avatar.svg';
import Card from '../../../UI/Card';
import Illustration from '../../../UI/Illustration';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {overline?: string; title: string; body: string; children?: ReactNode};

/** The highlighted card above the milestone list. */
export default function MilestoneCard({overline, title, body, children}: Props): ReactElement {
  return (
    <Card variant="highlight" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          {overline ? (
            <Text variant="overline" color="primary">
              {overline}
            </Text>
          ) : null}
          <Text role="heading" variant="title2">
            {title}
          </Text>
          <Text variant="bodySmall">{body}</Text>
        </View>
        <Illustration xml={starArt} size={68} />
      </View>
      {children}
    </Card>
  );
}
