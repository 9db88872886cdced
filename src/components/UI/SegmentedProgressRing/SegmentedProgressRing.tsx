import {arc} from 'd3-shape';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../../theme';
import {styles} from './styles';

type Props = {
  segmentCount: number;
  filledCount: number;
  size: number;
  /** Centred in the ring. The ring is decorative, so the count must also appear as text. */
  children?: ReactNode;
};

// Coordinates are in a 100-point square around the origin.
const buildSegmentPath = arc<{startAngle: number; endAngle: number}>()
  .innerRadius(44)
  .outerRadius(50)
  .cornerRadius(3)
  .padAngle(0.05);

export default function SegmentedProgressRing({
  segmentCount,
  filledCount,
  size,
  children,
}: Props): ReactElement {
  const segmentAngle = (2 * Math.PI) / segmentCount;
  const paths = Array.from({length: segmentCount}, (_, index) =>
    buildSegmentPath({startAngle: index * segmentAngle, endAngle: (index + 1) * segmentAngle}),
  );
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}>
        {paths.map((path, index) => (
          <Path
            key={index}
            d={path ?? ''}
            fill={index < filledCount ? colors.primary : colors.controlSelected}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}
