import PencilIcon from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type AchievementError,
  type AchievementForm,
  MAX_MILESTONE_NOTE_LENGTH,
} from '../../../../domain/milestones/achievementForm';
import type {Achievement} from '../../../../domain/milestones/types';
import type {PhotoPicker} from '../../../../hooks/milestones/usePhotoPicker';
import DateField from '../../../UI/DateField';
import TextField from '../../../UI/TextField';
import PhotoField from '../PhotoField';

type Props = {control: Control<AchievementForm, unknown, Achievement>; photoPicker: PhotoPicker};

export default function AchievementFields({control, photoPicker}: Props): ReactElement {
  const {t} = useTranslation();
  const date = useController({control, name: 'achievedOn'});
  const photo = useController({control, name: 'photoUri'});
  const note = useController({control, name: 'note'});
  const dateError = date.fieldState.error?.message as AchievementError | undefined;
  return (
    <>
      <DateField
        label={t('milestones.editor.date')}
        error={dateError && t(`milestones.errors.${dateError}`)}
        value={date.field.value}
        onChange={date.field.onChange}
      />
      <PhotoField
        fileName={photo.field.value}
        picker={photoPicker}
        onRemove={() => photo.field.onChange(null)}
      />
      <TextField
        isLabelHidden
        multiline
        label={t('milestones.editor.note')}
        placeholder={t('milestones.editor.notePlaceholder')}
        icon={PencilIcon}
        maxLength={MAX_MILESTONE_NOTE_LENGTH}
        value={note.field.value}
        onChangeText={note.field.onChange}
      />
    </>
  );
}
