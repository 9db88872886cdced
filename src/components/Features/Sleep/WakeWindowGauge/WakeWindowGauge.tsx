import ClockIcon from 'lucide-react-native/icons/clock';
import MoonIcon from 'lucide-react-native/icons/moon';
import SunIcon from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewStyle} from 'react-native';
import type {NapCountdown} from '../../../../domain/sleep/napCountdown';
import {useTimeFormat} from '../../../../hooks/useTimeFormat';
import {formatDuration, getDurationParts} from '../../../../i18n/formatDuration';
import {colors, sizes} from '../../../../theme';
import Badge from '../../../UI/Badge';
import Quantity from '../../../UI/Quantity';
import Text from '../../../UI/Text';
import GaugeTrack from './GaugeTrack';
import {CLOSE_ANGLE, getAngle, getPoint, TRACK_RADIUS, VIEW_BOX, type Point} from './geometry';
import {styles} from './styles';

type Props = {countdown: NapCountdown; now: Date; width: number};

const PHASE_APPEARANCES = {
  tooEarly: {Icon: SunIcon, color: 'primary'},
  windowOpen: {Icon: MoonIcon, color: 'success'},
  pastWindow: {Icon: ClockIcon, color: 'warning'},
} as const;

const WAKE_LABEL_POINT = {x: 56, y: 270};

export default function WakeWindowGauge({countdown, now, width}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat();
  const {phase, minutes} = countdown;
  const {Icon, color} = PHASE_APPEARANCES[phase];
  const scale = width / VIEW_BOX.width;
  const getPosition = ({x, y}: Point): ViewStyle => ({left: x * scale, top: y * scale});
  const openAngle = getAngle(countdown.openTime, countdown);
  const currentAngle = getAngle(now, countdown);
  const texts = {
    badge: t(`sleep.countdown.${phase}.badge`),
    label: t(`sleep.countdown.${phase}.label`),
    duration: formatDuration(minutes),
    woke: t('sleep.countdown.woke', {time: formatTime(countdown.wakeTime)}),
    open: formatTime(countdown.openTime),
    close: formatTime(countdown.closeTime),
  };
  const timeLabels = [
    {text: texts.woke, point: WAKE_LABEL_POINT},
    {text: texts.open, point: getPoint(openAngle, TRACK_RADIUS + 28)},
    {text: texts.close, point: getPoint(CLOSE_ANGLE, TRACK_RADIUS + 40)},
  ];

  return (
    <View
      accessible
      role="timer"
      aria-label={t('sleep.countdown.description', texts)}
      style={[styles.gauge, {width, height: VIEW_BOX.height * scale}]}>
      <GaugeTrack openAngle={openAngle} currentAngle={currentAngle} />
      <View style={styles.readout}>
        <Text variant="bodySmall" align="center" maxFontSizeMultiplier={1.3}>
          {texts.label}
        </Text>
        <Quantity parts={getDurationParts(minutes)} size="display" align="center" />
        <Badge label={texts.badge} color={color} />
      </View>
      <View aria-hidden style={[styles.marker, getPosition(getPoint(currentAngle))]}>
        <Icon size={sizes.iconSmall} color={colors.onAccent} />
      </View>
      {timeLabels.map(({text, point}, index) => (
        <View key={index} style={[styles.timeLabel, getPosition(point)]}>
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.1}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
