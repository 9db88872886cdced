import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors, entryColors} from '../../../../theme';
import {SPARKLE_PATH} from '../../../UI/shapes';
import {CENTER, CLOSE_ANGLE, END_ANGLE, getArcPath, START_ANGLE, VIEW_BOX} from './geometry';

type Props = {openAngle: number; currentAngle: number};

const STROKE_WIDTH = 16;
/** Separates the round caps of neighbouring arcs. */
const CAP_ANGLE = 4;
const RING_RADII = [114, 91];

export default function GaugeTrack({openAngle, currentAngle}: Props): ReactElement {
  const arcs = [
    {color: colors.controlBackground, start: START_ANGLE, end: END_ANGLE},
    {color: colors.primary, start: START_ANGLE, end: Math.min(currentAngle, openAngle - CAP_ANGLE)},
    {color: entryColors.sleep, start: openAngle + CAP_ANGLE, end: CLOSE_ANGLE - CAP_ANGLE},
    {color: colors.warning, start: CLOSE_ANGLE + CAP_ANGLE, end: currentAngle},
  ].filter(({start, end}) => end > start);

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      {RING_RADII.map(radius => (
        <Circle key={radius} cx={CENTER.x} cy={CENTER.y} r={radius} fill={colors.ringFill} />
      ))}
      <Path d={SPARKLE_PATH} transform="translate(20 54)" fill={colors.primary} />
      <Path d={SPARKLE_PATH} transform="translate(334 260) scale(0.75)" fill={entryColors.sleep} />
      <Circle cx={326} cy={40} r={1.2} fill={colors.textSecondary} />
      {arcs.map(({color, start, end}) => (
        <Path
          key={color}
          d={getArcPath(start, end)}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
