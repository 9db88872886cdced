import PencilIcon from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import TextField from '../../../../UI/TextField';

export default function NoteField(): ReactElement {
  const {t} = useTranslation();
  const {value, error, onChange} = useEntryField('note');
  return (
    <TextField
      label={t('diary.editor.note')}
      isLabelHidden
      placeholder={t('diary.editor.notePlaceholder')}
      icon={PencilIcon}
      multiline
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}
