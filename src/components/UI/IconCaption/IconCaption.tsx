import type {ReactElement} from 'react';
import {View} from 'react-native';
import {colors, sizes} from '../../../theme';
import type {IconComponent} from '../icons';
import Text from '../Text';
import {styles} from './styles';

type Props = {icon: IconComponent; text: string; iconColor?: string};

/** A centred line of secondary text after an icon. */
export default function IconCaption({
  icon: Icon,
  text,
  iconColor = colors.success,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon size={sizes.iconSmall} color={iconColor} />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
