import type {ReactElement} from 'react';
import {useEntryField} from '../../../../../hooks/diary/useEntryField';
import TextField from '../../../../UI/TextField';

type Props = {
  name: 'name' | 'reaction' | 'dose';
  label: string;
  hint?: string;
  placeholder?: string;
};

const MAX_LENGTH = 100;

export default function ShortTextField({name, ...textFieldProps}: Props): ReactElement {
  const {value, error, onChange} = useEntryField(name);
  return (
    <TextField
      {...textFieldProps}
      maxLength={MAX_LENGTH}
      returnKeyType="done"
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}
