import type {ReactElement} from 'react';
import BottomSheet from '../BottomSheet';

export default function MixerSheet(): ReactElement {
  return <BottomSheet title="" />;
}
