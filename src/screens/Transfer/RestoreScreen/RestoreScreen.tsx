import type {ReactElement} from 'react';
import Screen from '../../../components/Layout/Screen';

export default function RestoreScreen(): ReactElement {
  return <Screen />;
}
