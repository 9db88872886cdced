import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_MIX_NAME_LENGTH, type MixNameError} from '../../../../domain/sounds/mixes';
import type {MixNameForm} from '../../../../hooks/sounds/useMixNameForm';
import TextField from '../../../UI/TextField';

type Props = {label: string; control: MixNameForm['control']; onSubmit: () => void};

export default function MixNameField({label, control, onSubmit}: Props): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'name'});
  const errorCode = fieldState.error?.message as MixNameError | undefined;
  return (
    <TextField
      label={label}
      placeholder={t('sounds.mixes.namePlaceholder')}
      error={errorCode && t(`sounds.mixes.errors.${errorCode}`, {maxLength: MAX_MIX_NAME_LENGTH})}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
