import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {styles} from './styles';

export type CardVariant = 'surface' | 'inset' | 'highlight';

type Props = ViewProps & {variant?: CardVariant};

export default function Card({variant = 'surface', style, ...viewProps}: Props): ReactElement {
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}
