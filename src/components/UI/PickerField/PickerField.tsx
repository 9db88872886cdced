import type {ReactElement} from 'react';
import {colors} from '../../../theme';
import Field from '../Field';
import type {FieldProps} from '../Field/Field';
import FieldBox from '../FieldBox';
import type {IconComponent} from '../icons';
import Text from '../Text';
import Touchable from '../Touchable';
import {styles} from './styles';

type Props = FieldProps & {
  /** The formatted value, or null to show the placeholder. */
  text: string | null;
  placeholder?: string;
  icon: IconComponent;
  /** Outlines the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  onPress: () => void;
};

/** A field that opens a picker. */
export default function PickerField({
  text,
  placeholder = '',
  icon: Icon,
  isInvalid,
  onPress,
  ...fieldProps
}: Props): ReactElement {
  const hasError = isInvalid ?? Boolean(fieldProps.error);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text ?? placeholder}`}
        onPress={() => onPress()}>
        <FieldBox isInvalid={hasError}>
          <Text
            variant="title3"
            weight={text ? 'medium' : 'regular'}
            color={text ? 'textPrimary' : 'textSecondary'}
            style={styles.text}>
            {text ?? placeholder}
          </Text>
          <Icon size={20} color={hasError ? colors.danger : colors.textSecondary} />
        </FieldBox>
      </Touchable>
    </Field>
  );
}
