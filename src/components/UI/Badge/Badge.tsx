import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type ColorName, colors} from '../../../theme';
import type {IconComponent} from '../icons';
import Text from '../Text';
import {styles} from './styles';

type Props = {label: string; color?: ColorName; icon?: IconComponent; iconColor?: string};

export default function Badge({
  label,
  color = 'textPrimary',
  icon: Icon,
  iconColor = colors[color],
}: Props): ReactElement {
  return (
    <View style={styles.badge}>
      {Icon && <Icon size={14} color={iconColor} />}
      <Text variant="caption" weight="semiBold" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
