import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Side, SIDES} from '../../../../../domain/diary/types';
import ChipGroup from '../../../../UI/ChipGroup';

type Props = {value: Side | null; onChange: (side: Side) => void};

export default function SideChips({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipGroup
      label={t('diary.editor.side')}
      options={SIDES.map(side => ({value: side, label: t(`diary.sides.${side}`)}))}
      value={value ?? undefined}
      onChange={onChange}
    />
  );
}
