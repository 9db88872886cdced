import MicIcon from 'lucide-react-native/icons/mic';
import {type ReactElement, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import {colors} from '../../../../theme';
import Text from '../../../UI/Text';
import Touchable from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {size: number; onPress: () => void};

export default function RecordButton({size, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const gradientId = useId();
  return (
    <Touchable onPress={onPress} style={[styles.button, {width: size, height: size}]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 196 196"
        style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0.2} y1={0} x2={0.7} y2={1}>
            <Stop offset={0} stopColor={colors.primaryLight} />
            <Stop offset={1} stopColor={colors.primaryDark} />
          </LinearGradient>
        </Defs>
        <Circle
          cx={98}
          cy={98}
          r={96.5}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
        <Circle cx={98} cy={98} r={86} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.content}>
        <MicIcon size={size / 3.8} color={colors.onAccent} strokeWidth={1.6} />
        <Text
          variant="title3"
          weight="bold"
          color="onAccent"
          align="center"
          maxFontSizeMultiplier={1.3}>
          {t('cry.idle.record')}
        </Text>
      </View>
    </Touchable>
  );
}
