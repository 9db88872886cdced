import {type ReactElement, useState} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {colors} from '../../../theme';
import Field from '../Field';
import type {FieldProps} from '../Field/Field';
import FieldBox from '../FieldBox';
import type {IconComponent} from '../icons';
import {styles} from './styles';

type Props = FieldProps &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {icon?: IconComponent};

export default function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  style,
  icon: Icon,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden} style={style}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {Icon && <Icon size={20} color={colors.textSecondary} />}
      </FieldBox>
    </Field>
  );
}
