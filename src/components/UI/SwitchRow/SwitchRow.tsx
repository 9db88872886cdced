import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {colors} from '../../../theme';
import type {IconComponent} from '../icons';
import ListRow from '../ListRow';
import Touchable from '../Touchable';
import {styles} from './styles';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A row whose whole area toggles a switch. */
export default function SwitchRow({value, onChange, ...rowProps}: Props): ReactElement {
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}>
      <ListRow {...rowProps} iconColor={colors.primary} trailing={toggle} />
    </Touchable>
  );
}
