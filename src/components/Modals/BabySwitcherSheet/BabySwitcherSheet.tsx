import type {ReactElement} from 'react';
import BottomSheet from '../BottomSheet';

export default function BabySwitcherSheet(): ReactElement {
  return <BottomSheet title="" />;
}
