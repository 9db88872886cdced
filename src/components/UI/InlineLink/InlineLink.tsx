import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {colors} from '../../../theme';
import Text from '../Text';
import Touchable from '../Touchable';
import {styles} from './styles';

type Props = {label: string; onPress: () => void; align?: 'flex-start' | 'center'};

/** A text link under a paragraph. Its 48-point target overlaps the spacing around it. */
export default function InlineLink({label, onPress, align = 'flex-start'}: Props): ReactElement {
  return (
    <Touchable role="link" onPress={() => onPress()} style={[styles.link, {alignSelf: align}]}>
      <Text variant="bodySmall" weight="semiBold" color="primary" style={styles.label}>
        {label}
      </Text>
      <ChevronRightIcon size={16} color={colors.primary} />
    </Touchable>
  );
}
