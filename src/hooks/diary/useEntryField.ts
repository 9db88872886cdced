import {useController, useFormContext} from 'react-hook-form';
import type {EntryForm} from '../../domain/diary/form/entryForm';
import type {EntryFormError} from '../../domain/diary/form/parseEntryForm';
import {formatEntryError} from '../../i18n/formatEntryError';
import {useTimeFormat} from '../useTimeFormat';
import {useUnitFormat} from '../useUnitFormat';

export type EntryField<Value> = {value: Value; error?: string; onChange: (value: Value) => void};

/** One field of the enclosing entry editor, with its error as text. */
export function useEntryField<Name extends keyof EntryForm>(
  name: Name,
): EntryField<EntryForm[Name]> {
  const unitFormat = useUnitFormat();
  const {formatTime} = useTimeFormat();
  const {getValues} = useFormContext<EntryForm>();
  const {field, fieldState} = useController<EntryForm>({name});
  const errorCode = fieldState.error?.type as EntryFormError | undefined;
  return {
    value: field.value as EntryForm[Name],
    error: errorCode && formatEntryError(errorCode, unitFormat, formatTime(getValues('startAt'))),
    onChange: field.onChange,
  };
}
