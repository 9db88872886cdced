import {type ComponentRef, type ReactElement, useRef} from 'react';
import {Pressable, TextInput, View} from 'react-native';
import {colors} from '../../../theme';
import Text from '../Text';
import {styles} from './styles';

type Props = {
  /** The accessible name, to which the unit is appended. */
  label: string;
  text: string;
  unit: string;
  size: 'regular' | 'display';
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
};

const PLACEHOLDER = '0';
const MAX_LENGTH = 7;
const MAX_FONT_SCALES = {regular: 1.6, display: 1.1};

/** A typeable number, centred together with its unit. */
export default function NumberInput({
  label,
  text,
  unit,
  size,
  onChangeText,
  onFocusChange,
}: Props): ReactElement {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const isDisplay = size === 'display';
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.row}>
      <View style={styles.number}>
        {/* This invisible copy gives the input the width of its text. */}
        <Text
          aria-hidden
          variant={isDisplay ? 'display' : 'title2'}
          maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
          style={[styles[size], styles.sizer]}>
          {text || PLACEHOLDER}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={`${label}, ${unit}`}
          inputMode="decimal"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
          maxLength={MAX_LENGTH}
          placeholder={PLACEHOLDER}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={[styles[size], styles.input, text === '' && styles.placeholder]}
        />
      </View>
      <Text
        aria-hidden
        variant={isDisplay ? 'title2' : 'bodySmall'}
        weight="medium"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
        style={isDisplay ? styles.displayUnit : styles.regularUnit}>
        {unit}
      </Text>
    </Pressable>
  );
}
