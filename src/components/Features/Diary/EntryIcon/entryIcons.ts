import AudioLinesIcon from 'lucide-react-native/icons/audio-lines';
import CarrotIcon from 'lucide-react-native/icons/carrot';
import DropletsIcon from 'lucide-react-native/icons/droplets';
import MoonIcon from 'lucide-react-native/icons/moon';
import PillIcon from 'lucide-react-native/icons/pill';
import ThermometerIcon from 'lucide-react-native/icons/thermometer';
import WeightIcon from 'lucide-react-native/icons/weight';
import type {EntryType} from '../../../../domain/diary/types';
import {BottleIcon, DiaperIcon, type IconComponent} from '../../../UI/icons';

export const entryIcons: Record<EntryType, IconComponent> = {
  sleep: MoonIcon,
  feed: BottleIcon,
  diaper: DiaperIcon,
  solids: CarrotIcon,
  temperature: ThermometerIcon,
  weight: WeightIcon,
  medicine: PillIcon,
  pumping: DropletsIcon,
  cry: AudioLinesIcon,
};
