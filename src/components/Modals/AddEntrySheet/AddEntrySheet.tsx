import type {ReactElement} from 'react';
import BottomSheet from '../BottomSheet';

export default function AddEntrySheet(): ReactElement {
  return <BottomSheet title="" />;
}
