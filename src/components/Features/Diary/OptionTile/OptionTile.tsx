import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {
  label: string;
  caption?: string;
  icon: ReactNode;
  /** Fills the tile, whose `icon` must then use `colors.onAccent`. */
  fillColor?: string;
  /** Makes the tile a radio button. Leave it out for a tile that only acts. */
  isSelected?: boolean;
  onPress: () => void;
};

export default function OptionTile({
  label,
  caption,
  icon,
  fillColor,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, fillColor ? {backgroundColor: fillColor} : null]}>
      <View aria-hidden style={styles.icon}>
        {icon}
      </View>
      <Text variant="label" color={fillColor ? 'onAccent' : 'textPrimary'} align="center">
        {label}
      </Text>
      {caption ? (
        <Text variant="caption" color={fillColor ? 'onAccent' : 'textSecondary'} align="center">
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
