import type {ReactElement} from 'react';
import Text from '../Text';
import {styles} from './styles';

type Props = {title: string};

/** The small heading above a card. */
export default function SectionTitle({title}: Props): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
      {title}
    </Text>
  );
}
