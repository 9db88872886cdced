import type {ReactElement} from 'react';
import BottomSheet from '../BottomSheet';

export default function EntryEditorSheet(): ReactElement {
  return <BottomSheet title="" />;
}
