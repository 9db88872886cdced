import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatFieldValue, parseFieldText} from '../../../../../domain/diary/form/numberFields';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useUnitFormat} from '../../../../../hooks/useUnitFormat';
import TemperatureNotice from '../../TemperatureNotice';
import NumberField from '../NumberField';
import StartTimeField from '../StartTimeField';
import TemperatureScale from '../TemperatureScale';

/** A lower value is an unfinished number, such as the "3" of "38.2", and gets no advice. */
const MIN_READING_CELSIUS = 20;

export default function TemperatureFields(): ReactElement {
  const {t} = useTranslation();
  const notation = useUnitFormat();
  const temperature = useEntryField('temperature');
  const startAt = useEntryField('startAt').value;
  const typedCelsius = parseFieldText('temperature', temperature.value, notation.units) ?? NaN;
  const celsius = typedCelsius >= MIN_READING_CELSIUS ? typedCelsius : null;
  return (
    <>
      <NumberField name="temperature" size="display" label={t('diary.types.temperature')} />
      <TemperatureScale
        celsius={celsius}
        onChange={value => temperature.onChange(formatFieldValue('temperature', value, notation))}
      />
      {celsius !== null && <TemperatureNotice celsius={celsius} measuredAt={startAt} />}
      <StartTimeField />
    </>
  );
}
