import type {ReactElement} from 'react';
import BottomSheet from '../BottomSheet';

export default function MilestoneEditorSheet(): ReactElement {
  return <BottomSheet title="" />;
}
