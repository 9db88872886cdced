import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Card from '../Card';
import type {CardVariant} from '../Card/Card';
import Divider from '../Divider';
import {styles} from './styles';

type Props = {children: ReactNode; variant?: CardVariant; style?: StyleProp<ViewStyle>};

/** A card of rows with a divider between its children. */
export default function ListCard({children, variant, style}: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant={variant} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
