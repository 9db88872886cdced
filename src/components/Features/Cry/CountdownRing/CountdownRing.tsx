import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {Easing, useAnimatedProps, withTiming} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {CLIP_DURATION_SECONDS} from '../../../../domain/cry/cryCheck';
import {useAppSelector} from '../../../../hooks/useStore';
import {colors} from '../../../../theme';
import Text from '../../../UI/Text';
import {styles} from './styles';

type Props = {size: number};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Coordinates are in a 240-point square.
const RING = {cx: 120, cy: 120, r: 115, strokeWidth: 10, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
// About the interval between audio buffers, so the ring moves evenly.
const STEP_DURATION_MS = 130;

export default function CountdownRing({size}: Props): ReactElement {
  const {t} = useTranslation();
  const elapsedSeconds = useAppSelector(state => state.cry.elapsedSeconds);
  const remainingSeconds = Math.max(0, CLIP_DURATION_SECONDS - elapsedSeconds);
  const count = Math.max(1, Math.ceil(remainingSeconds));
  const dashOffset = (CIRCUMFERENCE * remainingSeconds) / CLIP_DURATION_SECONDS;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, {duration: STEP_DURATION_MS, easing: Easing.linear}),
  }));

  return (
    <View accessible role="timer" style={[styles.ring, {width: size, height: size}]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 240 240"
        style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.controlBackground} />
        <AnimatedCircle
          {...RING}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          transform="rotate(-90 120 120)"
          animatedProps={animatedProps}
        />
      </Svg>
      <Text variant={size < 180 ? 'display' : 'displayLarge'} isTabular>
        {count}
      </Text>
      <Text variant="bodySmall" maxFontSizeMultiplier={1.3}>
        {t('cry.recording.secondsLeft', {count})}
      </Text>
    </View>
  );
}
