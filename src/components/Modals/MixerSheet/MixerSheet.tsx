import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useMixerHeading} from '../../../hooks/sounds/useMixerHeading';
import MixerActions from '../../Features/Sounds/MixerActions';
import MixerControls from '../../Features/Sounds/MixerControls';
import BottomSheet from '../BottomSheet';

export default function MixerSheet(): ReactElement {
  const heading = useMixerHeading();
  return (
    <BottomSheet {...heading} closeIcon={ChevronDownIcon} footer={<MixerActions />}>
      <MixerControls />
    </BottomSheet>
  );
}
