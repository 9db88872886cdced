import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listSuggestedNames, type NamedEntryType} from '../../../../../domain/diary/recentEntries';
import {useDiaryQuery} from '../../../../../hooks/diary/useDiaryQuery';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import {useNow} from '../../../../../hooks/useNow';
import ChipGroup from '../../../../UI/ChipGroup';
import ShortTextField from '../ShortTextField';

type Props = {type: NamedEntryType; label: string; defaultNames?: readonly string[]};

/** The name of a food or medicine, with the recently logged ones as chips. */
export default function NameField({type, label, defaultNames = []}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {value, onChange} = useEntryField('name');
  const names = useDiaryQuery((entriesByMonth, babyId) =>
    listSuggestedNames(entriesByMonth, babyId, type, defaultNames, now),
  );
  return (
    <>
      <ShortTextField name="name" label={label} />
      {names.length > 0 && (
        <ChipGroup
          label={t('diary.editor.suggestions')}
          options={names.map(name => ({value: name, label: name}))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
