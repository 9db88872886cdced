import {type ReactElement, type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useLayout} from '../../../../hooks/useLayout';
import {useLoopProgress} from '../../../../hooks/useLoopProgress';
import {durationsMs} from '../../../../theme';
import ConcentricCircles from '../../../UI/ConcentricCircles';
import Text from '../../../UI/Text';
import {MAX_CIRCLES_SIZE, styles} from './styles';

type Props = {
  title: string;
  body: string;
  /** Shown under the heading. */
  children?: ReactNode;
  /** Renders the control at the centre of circles with the diameter `size`. */
  renderControl: (size: number) => ReactNode;
};

const PULSE_AMPLITUDE = 0.04;

/** A heading above or beside the circles, which keep their position from idle to analysing. */
export default function RecordLayout({title, body, children, renderControl}: Props): ReactElement {
  const [size, setSize] = useState(MAX_CIRCLES_SIZE);
  const {isTwoPane, isLandscapeTablet, hasLargeText} = useLayout();
  const pulseProgress = useLoopProgress(durationsMs.idlePulse);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: 1 + PULSE_AMPLITUDE * Math.sin(Math.PI * pulseProgress.get()) ** 2}],
  }));

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A hidden screen measures zero.
    if (layout.height > 0) {
      setSize(Math.min(layout.width, layout.height));
    }
  }

  const stackedCirclesStyle = [
    styles.circles,
    hasLargeText && styles.largeTextCircles,
    isTwoPane && styles.tabletCircles,
  ];

  return (
    <View
      style={
        isLandscapeTablet ? styles.landscape : [styles.container, isTwoPane && styles.centered]
      }>
      <View
        style={[
          styles.details,
          isTwoPane && styles.tabletDetails,
          isLandscapeTablet && styles.landscapeDetails,
        ]}>
        <View style={styles.heading}>
          <Text role="heading" variant={isTwoPane ? 'title1' : 'title2'} align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {body}
          </Text>
        </View>
        {children}
      </View>
      <View
        style={isLandscapeTablet ? styles.landscapeCircles : stackedCirclesStyle}
        onLayout={handleLayout}>
        <Animated.View style={[styles.layer, pulseStyle]}>
          <ConcentricCircles size={size} />
        </Animated.View>
        <View style={styles.layer}>{renderControl(size)}</View>
      </View>
    </View>
  );
}
