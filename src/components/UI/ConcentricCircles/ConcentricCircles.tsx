import {memo, type ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors, entryColors} from '../../../theme';
import {SPARKLE_PATH} from '../shapes';

type Props = {size: number};

// Coordinates are in a 350-point square.
const RING_RADII = [175, 145, 115];
const SPARKLES = [
  {transform: 'translate(30 46)', fill: colors.primary},
  {transform: 'translate(326 70) scale(0.75)', fill: entryColors.sleep},
  {transform: 'translate(322 301) scale(0.9)', fill: colors.primary},
];
const STARS = [
  {cx: 70, cy: 8},
  {cx: 290, cy: 18},
  {cx: 12, cy: 270},
];

/** The rings and stars behind a screen's central control. */
function ConcentricCircles({size}: Props): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 350 350">
      {RING_RADII.map(radius => (
        <Circle key={radius} cx={175} cy={175} r={radius} fill={colors.ringFill} />
      ))}
      {SPARKLES.map(sparkle => (
        <Path key={sparkle.transform} d={SPARKLE_PATH} {...sparkle} />
      ))}
      {STARS.map(star => (
        <Circle key={star.cx} {...star} r={1.2} fill={colors.textSecondary} />
      ))}
    </Svg>
  );
}

export default memo(ConcentricCircles);
