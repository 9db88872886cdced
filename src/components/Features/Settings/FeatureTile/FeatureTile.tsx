import LockIcon from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {colors} from '../../../../theme';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {
  title: string;
  caption: string;
  art: ReactNode;
  isLocked?: boolean;
  onPress: () => void;
};

const MIN_TILE_WIDTH = 150;

export default function FeatureTile({
  title,
  caption,
  art,
  isLocked = false,
  onPress,
}: Props): ReactElement {
  // With large text, each tile takes a whole row.
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 1.8);
  return (
    <Touchable onPress={onPress} style={[styles.tile, {minWidth}]}>
      <View style={styles.art}>{art}</View>
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <View style={styles.captionRow}>
          {isLocked && <LockIcon size={13} color={colors.primary} />}
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {caption}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
