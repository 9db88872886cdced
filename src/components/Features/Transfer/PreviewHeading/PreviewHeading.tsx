import type {ReactElement} from 'react';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import Card from '../../../UI/Card';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {overline: string; title: string; subtitle: string};

export default function PreviewHeading({overline, title, subtitle}: Props): ReactElement {
  useAnnouncement(title);
  return (
    <Card variant="highlight" style={styles.card}>
      <Text variant="overline" color="textSecondary">
        {overline}
      </Text>
      <Text role="heading" variant="title2">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </Card>
  );
}
