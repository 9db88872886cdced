import type {ReactElement} from 'react';
import BottomSheet from '../BottomSheet';

export default function MixesSheet(): ReactElement {
  return <BottomSheet title="" />;
}
