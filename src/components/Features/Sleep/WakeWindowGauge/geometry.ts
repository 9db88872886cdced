import type {NapCountdown} from '../../../../domain/sleep/napCountdown';

// Lengths are in the units of the view box. Angles are in degrees, clockwise from the top.
export const VIEW_BOX = {width: 350, height: 280};
export const CENTER = {x: 175, y: 163};
export const TRACK_RADIUS = 135;
export const START_ANGLE = -125;
export const END_ANGLE = 125;
/** The window always closes here, which leaves room for its label and for an overdue nap. */
export const CLOSE_ANGLE = 65;

export type Point = {x: number; y: number};

export function getAngle(time: Date, {wakeTime, closeTime}: NapCountdown): number {
  const fraction =
    Math.max(0, time.getTime() - wakeTime.getTime()) / (closeTime.getTime() - wakeTime.getTime());
  return Math.min(START_ANGLE + fraction * (CLOSE_ANGLE - START_ANGLE), END_ANGLE);
}

export function getPoint(angle: number, radius = TRACK_RADIUS): Point {
  const radians = (angle * Math.PI) / 180;
  return {x: CENTER.x + radius * Math.sin(radians), y: CENTER.y - radius * Math.cos(radians)};
}

export function getArcPath(startAngle: number, endAngle: number): string {
  const start = getPoint(startAngle);
  const end = getPoint(endAngle);
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${TRACK_RADIUS} ${TRACK_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
