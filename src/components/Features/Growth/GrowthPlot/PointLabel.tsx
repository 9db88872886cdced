import type {ReactElement} from 'react';
import {G, Rect, Text as SvgText} from 'react-native-svg';
import {colors, fonts, spacing} from '../../../../theme';

type Props = {text: string; pointX: number; pointY: number; plotWidth: number};

const HEIGHT = 24;
const POINT_DISTANCE = 30;
// SVG text cannot be measured before it is drawn.
const CHARACTER_WIDTH = 6;

/** A pill above a point, or below it at the top edge of the plot. */
export default function PointLabel({text, pointX, pointY, plotWidth}: Props): ReactElement {
  const width = text.length * CHARACTER_WIDTH + 2 * spacing.sm;
  const left = Math.max(0, Math.min(pointX - width / 2, plotWidth - width));
  const fitsAbove = pointY >= POINT_DISTANCE + HEIGHT / 2;
  const centerY = fitsAbove ? pointY - POINT_DISTANCE : pointY + POINT_DISTANCE;
  return (
    <G transform={`translate(${left} ${centerY})`}>
      <Rect y={-HEIGHT / 2} width={width} height={HEIGHT} rx={HEIGHT / 2} fill={colors.primary} />
      <SvgText
        x={width / 2}
        y={spacing.xs}
        fill={colors.onAccent}
        fontFamily={fonts.bold}
        fontSize={12}
        textAnchor="middle">
        {text}
      </SvgText>
    </G>
  );
}
