import type {ReactElement} from 'react';
import Screen from '../../../components/Layout/Screen';

export default function PrivacyScreen(): ReactElement {
  return <Screen />;
}
