import {CommonActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Entry, EntryDraft} from '../../domain/diary/types';
import {selectFeedTimer, selectRunningSleep} from '../../redux/selectors/diarySelectors';
import {addEntry, deleteEntry, updateEntry} from '../../redux/thunks/diaryThunks';
import {discardFeedTimer, stopFeedTimer} from '../../redux/thunks/feedTimerThunks';
import {useActiveBaby} from '../babies/useActiveBaby';
import {useCloseScreen} from '../useCloseScreen';
import {useDiaryTask} from './useDiaryTask';
import {type EntryFormState, useEntryForm} from './useEntryForm';
import {useShowToast} from '../useShowToast';
import {useAppDispatch, useAppSelector, useAppStore} from '../useStore';

export type EditorTarget = {
  /** Null for a new entry. */
  entry: Entry | null;
  initialDraft: EntryDraft;
  /** True for a new entry of today. Its editor offers timers and backdating chips. */
  isCurrent: boolean;
};

export type EntryEditorState = EditorTarget &
  EntryFormState & {
    isSaving: boolean;
    /** Validates, saves and closes the editor. It stays open after any error. */
    saveEntry: () => Promise<void>;
    /** Saves a new sleep without an end, and continues as its editor. */
    startSleepTimer: () => Promise<void>;
    /** Deletes the stored entry, or discards the feed timer. */
    removeEntry: () => Promise<void>;
  };

export function useEntryEditor(target: EditorTarget): EntryEditorState {
  const {entry, initialDraft, isCurrent} = target;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const babyId = useActiveBaby().id;
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const {isSaving, runSave} = useDiaryTask();
  const runningTimer = useAppSelector(state =>
    isCurrent && initialDraft.type === 'feed' ? selectFeedTimer(state, babyId) : null,
  );
  const {form, feedTimer} = useEntryForm(initialDraft, runningTimer);

  function closeEditor(outcome: 'saved' | 'deleted'): void {
    showToast({
      message: t(`diary.toasts.${outcome}`, {type: t(`diary.types.${initialDraft.type}`)}),
    });
    closeScreen();
  }

  async function saveDraft(draft: EntryDraft): Promise<void> {
    if (entry) {
      await dispatch(updateEntry(entry, draft));
    } else {
      await dispatch(feedTimer ? stopFeedTimer(babyId, draft) : addEntry(babyId, draft));
    }
    closeEditor('saved');
  }

  async function saveRunningSleep(draft: EntryDraft): Promise<void> {
    await dispatch(addEntry(babyId, draft));
    const entryId = selectRunningSleep(store.getState(), babyId)?.id;
    navigation.dispatch(CommonActions.setParams({entryId}));
  }

  function submitForm(save: (draft: EntryDraft) => Promise<void>): Promise<void> {
    // The keyboard would cover a field's error or the toast of a failed write.
    Keyboard.dismiss();
    return runSave(form.handleSubmit(save));
  }

  async function deleteTarget(): Promise<void> {
    await dispatch(entry ? deleteEntry(entry.id) : discardFeedTimer(babyId));
    closeEditor('deleted');
  }

  return {
    ...target,
    form,
    feedTimer,
    isSaving,
    saveEntry: () => submitForm(saveDraft),
    startSleepTimer: () => submitForm(saveRunningSleep),
    removeEntry: () => runSave(deleteTarget),
  };
}
