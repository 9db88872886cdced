import {useEffect} from 'react';
import {type ResolverResult, useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import {type EntryForm, toEntryForm} from '../../domain/diary/form/entryForm';
import {
  ERROR_FIELDS,
  parseEntryForm,
  parseFeedTimerForm,
} from '../../domain/diary/form/parseEntryForm';
import type {EntryDraft, FeedTimer} from '../../domain/diary/types';
import {useUnitFormat} from '../useUnitFormat';

export type EntryFormState = {
  form: UseFormReturn<EntryForm, unknown, EntryDraft>;
  /** The timer that saving stops. Null while the method is bottle. */
  feedTimer: FeedTimer | null;
};

/** The form of an entry editor. `runningTimer` is the feed timer that a new breast feed would stop. */
export function useEntryForm(
  initialDraft: EntryDraft,
  runningTimer: FeedTimer | null,
): EntryFormState {
  const notation = useUnitFormat();

  function getFeedTimer(method: EntryForm['method']): FeedTimer | null {
    return method === 'breast' ? runningTimer : null;
  }

  function resolveForm(values: EntryForm): ResolverResult<EntryForm, EntryDraft> {
    const timer = getFeedTimer(values.method);
    const {draft, errors} = timer
      ? parseFeedTimerForm(timer, values, notation, new Date())
      : parseEntryForm(initialDraft, values, notation, new Date());
    if (errors.length === 0) {
      return {values: draft, errors: {}};
    }
    return {
      values: {},
      errors: Object.fromEntries(errors.map(type => [ERROR_FIELDS[type], {type}])),
    };
  }

  const form = useForm<EntryForm, unknown, EntryDraft>({
    defaultValues: toEntryForm(initialDraft, notation),
    resolver: resolveForm,
  });
  const {control, resetField, subscribe, trigger} = form;
  const feedTimer = getFeedTimer(useWatch({control, name: 'method'}));

  const defaultStartAt = feedTimer?.startAt ?? initialDraft.startAt;
  useEffect(
    () => resetField('startAt', {defaultValue: defaultStartAt}),
    [defaultStartAt, resetField],
  );

  // Rules span fields, as when a new start fixes the end, so any change validates the whole form.
  const {isSubmitted} = form.formState;
  useEffect(
    () =>
      isSubmitted ? subscribe({formState: {values: true}, callback: () => trigger()}) : undefined,
    [isSubmitted, subscribe, trigger],
  );

  return {form, feedTimer};
}
