import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getFieldScale,
  type NumberFieldName,
  stepFieldText,
} from '../../../../../domain/diary/form/numberFields';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useUnitFormat} from '../../../../../hooks/useUnitFormat';
import Stepper, {type StepperAppearance} from '../../../../UI/Stepper';

type Props = StepperAppearance & {name: NumberFieldName};

export default function NumberField({name, ...appearance}: Props): ReactElement {
  const {t} = useTranslation();
  const notation = useUnitFormat();
  const {value, error, onChange} = useEntryField(name);
  return (
    <Stepper
      {...appearance}
      text={value}
      unit={t(`diary.units.${getFieldScale(name, notation.units).unit}`)}
      error={error}
      getSteppedText={direction => stepFieldText(name, value, direction, notation)}
      onChangeText={onChange}
    />
  );
}
