import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {sizes} from '../../../theme';
import Field, {type FieldProps} from '../Field/Field';
import FieldBox from '../FieldBox';
import IconButton from '../IconButton';
import NumberInput from '../NumberInput';
import {styles} from './styles';

export type StepperAppearance = FieldProps & {
  /** `display` is a large number without a box or a visible label. */
  size?: 'regular' | 'display';
  /** Outlines the field when its error is shown elsewhere. */
  isInvalid?: boolean;
};

type Props = StepperAppearance & {
  text: string;
  unit: string;
  getSteppedText: (direction: 1 | -1) => string;
  onChangeText: (text: string) => void;
};

const BUTTON_PROPS = {
  regular: {variant: 'plain', size: sizes.touchTarget},
  display: {variant: 'secondary', size: sizes.control},
} as const;

/** A number that can be typed, or changed with minus and plus buttons. */
export default function Stepper({
  text,
  unit,
  size = 'regular',
  isInvalid,
  getSteppedText,
  onChangeText,
  ...fieldProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [announcement, setAnnouncement] = useState<string | null>(null);
  useAnnouncement(announcement);
  const {label, error} = fieldProps;
  const hasError = isInvalid ?? Boolean(error);
  const isDisplay = size === 'display';

  function stepValue(direction: 1 | -1): void {
    const steppedText = getSteppedText(direction);
    onChangeText(steppedText);
    setAnnouncement(`${steppedText} ${unit}`);
  }

  const controls = (
    <>
      <IconButton
        {...BUTTON_PROPS[size]}
        icon={MinusIcon}
        label={t('common.decrease', {label})}
        onPress={() => stepValue(-1)}
      />
      <NumberInput
        label={label}
        text={text}
        unit={unit}
        size={size}
        onChangeText={onChangeText}
        onFocusChange={setIsFocused}
      />
      <IconButton
        {...BUTTON_PROPS[size]}
        icon={PlusIcon}
        label={t('common.increase', {label})}
        onPress={() => stepValue(1)}
      />
    </>
  );

  return (
    <Field {...fieldProps} isLabelHidden={isDisplay}>
      {isDisplay ? (
        <View style={[styles.displayRow, isFocused && styles.focused, hasError && styles.invalid]}>
          {controls}
        </View>
      ) : (
        <FieldBox isFocused={isFocused} isInvalid={hasError} style={styles.box}>
          {controls}
        </FieldBox>
      )}
    </Field>
  );
}
