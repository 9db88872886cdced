import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps, type TextStyle} from 'react-native';
import {type ColorName, colors, fonts, type TextVariant, typography} from '../../../theme';
import {styles} from './styles';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for timers. */
  isTabular?: boolean;
};

// Large type is already legible, so it scales less than body text.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  displayLarge: 1.1,
  display: 1.2,
  title1: 1.4,
  title2: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export default function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fonts[weight]},
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}
