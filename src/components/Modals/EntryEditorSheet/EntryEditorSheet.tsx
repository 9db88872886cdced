import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps, StackParamList} from '../../../constants/routes';
import {findEntryById} from '../../../domain/diary/entryQueries';
import {createDraft} from '../../../domain/diary/form/createDraft';
import type {EditorTarget} from '../../../hooks/diary/useEntryEditor';
import {useHideToastOnMount} from '../../../hooks/useHideToastOnMount';
import {useAppStore} from '../../../hooks/useStore';
import {selectActiveBaby} from '../../../redux/selectors/babySelectors';
import {selectEntriesByMonth, selectFeedTimer} from '../../../redux/selectors/diarySelectors';
import type {RootState} from '../../../redux/types';
import EntryEditor from '../../Features/Diary/Editor/EntryEditor';
import BottomSheet from '../BottomSheet';

function findEditorTarget(
  state: RootState,
  params: StackParamList['EntryEditor'],
): EditorTarget | null {
  const entriesByMonth = selectEntriesByMonth(state);
  if ('entryId' in params) {
    const entry = findEntryById(entriesByMonth, params.entryId);
    return entry && {entry, initialDraft: entry, isCurrent: false};
  }
  const babyId = selectActiveBaby(state).id;
  const method = params.method ?? (selectFeedTimer(state, babyId) ? 'breast' : undefined);
  const initialDraft = createDraft(entriesByMonth, babyId, {...params, method}, new Date());
  return {entry: null, initialDraft, isCurrent: params.date === undefined};
}

export default function EntryEditorSheet({route}: ScreenProps<'EntryEditor'>): ReactElement {
  const {t} = useTranslation();
  useHideToastOnMount();
  const store = useAppStore();
  // The target is read once, so the sheet keeps its content while it closes after a deletion.
  const target = useMemo(
    () => findEditorTarget(store.getState(), route.params),
    [store, route.params],
  );
  return target ? (
    <EntryEditor key={target.entry?.id} target={target} />
  ) : (
    <BottomSheet title={t('diary.editor.missing')} />
  );
}
