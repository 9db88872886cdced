import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatFieldValue} from '../../../../../domain/diary/form/numberFields';
import {convertFluidOuncesToMl} from '../../../../../domain/units/conversion';
import type {EntryEditorState} from '../../../../../hooks/diary/useEntryEditor';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useUnitFormat} from '../../../../../hooks/useUnitFormat';
import ChipGroup from '../../../../UI/ChipGroup';
import NumberField from '../NumberField';
import StartTimeChips from '../StartTimeChips';
import StartTimeField from '../StartTimeField';
import TimeRangeFields from '../TimeRangeFields';

type Props = {editor: EntryEditorState};

const PRESET_AMOUNTS_ML = {
  metric: [60, 90, 120, 150],
  imperial: [2, 3, 4, 5].map(convertFluidOuncesToMl),
};

export default function BottleFields({editor}: Props): ReactElement {
  const {t} = useTranslation();
  const unitFormat = useUnitFormat();
  const volume = useEntryField('volume');
  const hasEnd = useEntryField('endAt').value !== null;
  const presets = PRESET_AMOUNTS_ML[unitFormat.units].map(amountMl => ({
    value: formatFieldValue('volume', amountMl, unitFormat),
    label: unitFormat.formatVolume(amountMl),
  }));
  return (
    <>
      <NumberField name="volume" size="display" label={t('diary.editor.amount')} />
      <ChipGroup
        label={t('diary.editor.usualAmounts')}
        options={presets}
        value={volume.value}
        onChange={volume.onChange}
      />
      {hasEnd || editor.entry ? <TimeRangeFields /> : <StartTimeField />}
      {editor.isCurrent && <StartTimeChips />}
    </>
  );
}
