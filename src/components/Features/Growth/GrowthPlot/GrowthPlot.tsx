import {extent, range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, G, Line, Path, Text as SvgText} from 'react-native-svg';
import type {ChartPoint, GrowthChartData} from '../../../../domain/growth/growthChart';
import {formatPercentile} from '../../../../i18n/formatPercentile';
import {colors, entryColors, fonts, spacing} from '../../../../theme';
import PointLabel from './PointLabel';

type Props = {
  data: GrowthChartData;
  width: number;
  /** The label of age zero. */
  originLabel: string;
  latestWeightLabel: string;
  /** Converts kilograms to the unit of the weight axis. */
  convertWeight: (weightKg: number) => number;
};

const HEIGHT = 300;
const MARGIN = {top: 10, right: 38, bottom: 26, left: 24};
const MAX_AGE_INTERVAL_COUNT = 6;
const LABEL_STYLE = {fill: colors.textSecondary, fontFamily: fonts.medium, fontSize: 12};
// Centres a label vertically on its line.
const LABEL_OFFSET = 4;

export default function GrowthPlot({
  data: {monthCount, measurements, curves},
  width,
  originLabel,
  latestWeightLabel,
  convertWeight,
}: Props): ReactElement {
  const {t} = useTranslation();
  const allPoints = [...measurements, ...curves.flatMap(curve => curve.points)];
  const [minWeight = 0, maxWeight = 0] = extent(allPoints, point => convertWeight(point.weightKg));
  const right = width - MARGIN.right;
  const ageScale = scaleLinear([0, monthCount], [MARGIN.left, right]);
  // An axis fitted to the measurements alone would draw a small gain as a near-vertical line.
  const axisMinWeight = curves.length > 0 ? Math.floor(minWeight) : 0;
  const weightScale = scaleLinear(
    [axisMinWeight, Math.floor(maxWeight) + 1],
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(5);
  const getX = (point: ChartPoint): number => ageScale(point.ageMonths);
  const getY = (point: ChartPoint): number => weightScale(convertWeight(point.weightKg));
  const buildPath = (points: ChartPoint[]): string => line(getX, getY)(points) ?? '';
  const latest = measurements[measurements.length - 1];
  // Each curve below the median is paired with its mirror above it.
  const bands = curves
    .filter(curve => curve.percentile < 50)
    .map((lower, index) => [
      ...lower.points,
      ...curves[curves.length - 1 - index].points.toReversed(),
    ]);

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      {weightScale
        .ticks(5)
        .filter(Number.isInteger)
        .map(weight => (
          <G key={weight} transform={`translate(0 ${weightScale(weight)})`}>
            <Line x1={MARGIN.left} x2={right} stroke={colors.border} />
            <SvgText
              {...LABEL_STYLE}
              x={MARGIN.left - spacing.sm}
              y={LABEL_OFFSET}
              textAnchor="end">
              {weight}
            </SvgText>
          </G>
        ))}
      {range(0, monthCount + 1, Math.ceil(monthCount / MAX_AGE_INTERVAL_COUNT)).map(month => (
        <SvgText
          key={month}
          {...LABEL_STYLE}
          x={ageScale(month)}
          y={HEIGHT - LABEL_OFFSET}
          textAnchor="middle">
          {month === 0 ? originLabel : t('growth.chart.month', {month})}
        </SvgText>
      ))}
      {bands.map((outline, index) => (
        <Path key={index} d={buildPath(outline)} fill={colors.surface} />
      ))}
      {curves.map(({percentile, points}) => (
        <G key={percentile}>
          <Path
            d={buildPath(points)}
            fill="none"
            stroke={percentile === 50 ? entryColors.weight : colors.fieldBorder}
            strokeDasharray={percentile === 50 ? '4 4' : undefined}
          />
          <SvgText
            {...LABEL_STYLE}
            x={getX(points[points.length - 1]) + 6}
            y={getY(points[points.length - 1]) + LABEL_OFFSET}>
            {formatPercentile(percentile)}
          </SvgText>
        </G>
      ))}
      <Path
        d={buildPath(measurements)}
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {measurements.map((point, index) => (
        <Circle key={index} cx={getX(point)} cy={getY(point)} r={4} fill={colors.textPrimary} />
      ))}
      <Circle
        cx={getX(latest)}
        cy={getY(latest)}
        r={6.5}
        fill={colors.primary}
        stroke={colors.primary}
        strokeOpacity={0.25}
        strokeWidth={10}
      />
      <PointLabel
        text={latestWeightLabel}
        pointX={getX(latest)}
        pointY={getY(latest)}
        plotWidth={width}
      />
    </Svg>
  );
}
