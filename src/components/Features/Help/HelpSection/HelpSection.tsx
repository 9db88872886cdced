import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type ColorName, colors} from '../../../../theme';
import Card from '../../../UI/Card';
import IconCircle from '../../../UI/IconCircle';
import type {IconComponent} from '../../../UI/icons';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {
  title: string;
  items: readonly string[];
  icon: IconComponent;
  color: ColorName;
  isEmphasized: boolean;
};

export default function HelpSection({
  title,
  items,
  icon,
  color,
  isEmphasized,
}: Props): ReactElement {
  return (
    <Card
      variant={isEmphasized ? 'inset' : 'surface'}
      style={isEmphasized && {borderColor: colors[color]}}>
      <View style={styles.header}>
        <IconCircle icon={icon} color={colors[color]} isFilled={isEmphasized} size={36} />
        <Text role="heading" variant="title3" color={color} style={styles.text}>
          {title}
        </Text>
      </View>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <Text aria-hidden color={color}>
            •
          </Text>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}
