import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getSound} from '../../../../domain/sounds/catalogue';
import type {Layer} from '../../../../domain/sounds/types';
import Illustration from '../../../UI/Illustration';
import {COVERS} from '../covers';
import {styles} from './styles';

type Props = {layers: Layer[]; size?: number};

// The layer index of each cell, by layer count.
const CELL_LAYOUTS = [[], [0], [0, 1, 1, 0], [0, 1, 2, 0], [0, 1, 2, 3]];

/** The cover of one sound, or a two-by-two grid of a mix's covers. */
export default function SoundCover({layers, size = 44}: Props): ReactElement {
  const cellSize = layers.length === 1 ? size : size / 2;
  return (
    <View style={[styles.cover, {width: size, height: size, borderRadius: size / 4}]}>
      {CELL_LAYOUTS[layers.length].map((layerIndex, cellIndex) => (
        <Illustration
          key={cellIndex}
          xml={COVERS[getSound(layers[layerIndex].soundId).style]}
          size={cellSize}
        />
      ))}
    </View>
  );
}
