import brownNoise from '../../../assets/svg/sound-cover-brown-noise.svg';
import classical from '../../../assets/svg/sound-cover-classical.svg';
import forest from '../../../assets/svg/sound-cover-forest.svg';
import harp from '../../../assets/svg/sound-cover-harp.svg';
import heartbeat from '../../../assets/svg/sound-cover-heartbeat.svg';
import musicBox from '../../../assets/svg/sound-cover-music-box.svg';
import piano from '../../../assets/svg/sound-cover-piano.svg';
import pinkNoise from '../../../assets/svg/sound-cover-pink-noise.svg';
import rain from '../../../assets/svg/sound-cover-rain.svg';
import sea from '../../../assets/svg/sound-cover-sea.svg';
import strings from '../../../assets/svg/sound-cover-strings.svg';
import whiteNoise from '../../../assets/svg/sound-cover-white-noise.svg';
import womb from '../../../assets/svg/sound-cover-womb.svg';
import type {Sound} from '../../../domain/sounds/types';

export const COVERS: Record<Sound['style'], string> = {
  'white-noise': whiteNoise,
  'pink-noise': pinkNoise,
  'brown-noise': brownNoise,
  womb,
  heartbeat,
  rain,
  sea,
  forest,
  'music-box': musicBox,
  harp,
  piano,
  strings,
  classical,
};
