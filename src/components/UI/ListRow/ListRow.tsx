import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import {type ColorName, colors, sizes} from '../../../theme';
import type {IconComponent} from '../icons';
import Text from '../Text';
import Touchable from '../Touchable';
import {styles} from './styles';

type Props = {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconComponent;
  iconColor?: string;
  titleColor?: ColorName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export default function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  iconColor = colors.textSecondary,
  titleColor,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: Props): ReactElement {
  const {hasLargeText} = useLayout();
  const hasChevron = onPress !== undefined && trailing === undefined;
  const row = (
    <View style={styles.row}>
      {leading}
      {Icon && <Icon size={sizes.icon} color={iconColor} />}
      <View style={styles.text}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {value && hasLargeText ? (
          <Text variant="bodySmall" color="textSecondary">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !hasLargeText ? (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? (
        <ChevronRightIcon size={sizes.iconSmall} color={colors.textSecondary} />
      ) : (
        trailing
      )}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {row}
    </Touchable>
  ) : (
    row
  );
}
