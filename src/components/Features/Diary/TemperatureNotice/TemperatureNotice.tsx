import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getTemperatureAdvice,
  TEMPERATURE_THRESHOLDS_CELSIUS,
} from '../../../../domain/diary/temperatureAdvice';
import type {Instant} from '../../../../domain/time/types';
import {useActiveBaby} from '../../../../hooks/babies/useActiveBaby';
import {useUnitFormat} from '../../../../hooks/useUnitFormat';
import Notice from '../../../UI/Notice';
import Text from '../../../UI/Text';
import HelpLink from '../../Help/HelpLink';

type Props = {
  celsius: number;
  measuredAt: Instant;
  /** Names the reading where it is not shown beside the notice. */
  caption?: string;
};

/** The line that asks for a call comes before the general fever text. */
const MESSAGE_KEYS = {
  low: ['low', 'stillLow'],
  fever: ['feverRange', 'lastingFever'],
  feverUpToSixMonths: ['feverUpToSixMonths', 'feverRange'],
  feverUnderThreeMonths: ['feverUnderThreeMonths', 'feverRange'],
  highFeverUpToSixMonths: ['highFeverUpToSixMonths', 'feverRange'],
  veryHighFever: ['veryHighFever', 'feverRange'],
} as const;

/** Advice on a reading of the active baby. Renders nothing from 36.0 to 37.9 °C. */
export default function TemperatureNotice({
  celsius,
  measuredAt,
  caption,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatTemperature} = useUnitFormat();
  const advice = getTemperatureAdvice(celsius, useActiveBaby(), new Date(measuredAt));
  if (!advice) {
    return null;
  }

  const {low, fever, high, veryHigh} = TEMPERATURE_THRESHOLDS_CELSIUS;
  const [title, body] = MESSAGE_KEYS[advice].map(key =>
    t(`diary.temperatureAdvice.${key}`, {
      low: formatTemperature(low),
      fever: formatTemperature(fever),
      high: formatTemperature(high),
      veryHigh: formatTemperature(veryHigh),
    }),
  );
  return (
    <Notice title={title} body={body}>
      {caption ? (
        <Text variant="bodySmall" color="textSecondary">
          {caption}
        </Text>
      ) : null}
      <HelpLink />
    </Notice>
  );
}
