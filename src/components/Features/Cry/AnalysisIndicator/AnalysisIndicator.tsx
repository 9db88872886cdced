import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import logoArt from '../../../../assets/svg/logo-mark.svg';
import {useLoopProgress} from '../../../../hooks/useLoopProgress';
import {colors, entryColors} from '../../../../theme';
import Illustration from '../../../UI/Illustration';
import {styles} from './styles';

type Props = {size: number};

const ROTATION_DURATION_MS = 1600;
// Coordinates are in the 350-point square of ConcentricCircles.
const ARC = {
  cx: 175,
  cy: 175,
  fill: 'none',
  strokeWidth: 6,
  strokeLinecap: 'round',
  strokeDasharray: '180 1000',
} as const;

/** Rotates on the UI thread, so it keeps moving while the analysis blocks JavaScript. */
export default function AnalysisIndicator({size}: Props): ReactElement {
  const progress = useLoopProgress(ROTATION_DURATION_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${360 * progress.get()}deg`}],
  }));
  return (
    <View style={[styles.indicator, {width: size, height: size}]}>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg aria-hidden width={size} height={size} viewBox="0 0 350 350">
          <Circle {...ARC} r={115} stroke={colors.primary} transform="rotate(-70 175 175)" />
          <Circle {...ARC} r={145} stroke={entryColors.sleep} transform="rotate(105 175 175)" />
        </Svg>
      </Animated.View>
      <Illustration xml={logoArt} size={size * 0.45} />
    </View>
  );
}
