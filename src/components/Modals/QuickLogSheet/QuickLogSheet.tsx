import type {ReactElement} from 'react';
import BottomSheet from '../BottomSheet';

export default function QuickLogSheet(): ReactElement {
  return <BottomSheet title="" />;
}
