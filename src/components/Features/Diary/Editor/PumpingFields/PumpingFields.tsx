import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import NumberField from '../NumberField';
import SideChips from '../SideChips';
import TimeRangeFields from '../TimeRangeFields';

export default function PumpingFields(): ReactElement {
  const {t} = useTranslation();
  const side = useEntryField('side');
  return (
    <>
      <NumberField name="volume" size="display" label={t('diary.editor.amount')} />
      <SideChips value={side.value} onChange={side.onChange} />
      <TimeRangeFields />
    </>
  );
}
