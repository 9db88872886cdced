import type {ReactElement} from 'react';
import Screen from '../../../components/Layout/Screen';

export default function CryResultScreen(): ReactElement {
  return <Screen />;
}
