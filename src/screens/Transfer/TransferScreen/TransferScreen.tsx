import type {ReactElement} from 'react';
import Screen from '../../../components/Layout/Screen';

export default function TransferScreen(): ReactElement {
  return <Screen />;
}
