import {StackActions, useNavigation} from '@react-navigation/native';
import {routes, type StackParamList} from '../../constants/routes';
import {OverlongFeedTimerError} from '../../domain/diary/feedTimer';
import {OverlongSleepError} from '../../domain/diary/runningSleep';
import {type SaveTask, useSaveTask} from '../useSaveTask';

/** `useSaveTask` for diary thunks: a timer that needs an end time opens its editor. */
export function useDiaryTask(): SaveTask {
  const navigation = useNavigation();
  const {isSaving, runSave} = useSaveTask();

  function openEditor(params: StackParamList['EntryEditor']): void {
    navigation.dispatch(StackActions.push(routes.ENTRY_EDITOR, params));
  }

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    // A sheet still receives taps while it animates out after a save.
    if (!navigation.isFocused()) {
      return;
    }
    try {
      await task();
    } catch (error) {
      if (error instanceof OverlongSleepError) {
        openEditor({entryId: error.entryId});
      } else if (error instanceof OverlongFeedTimerError) {
        openEditor({type: 'feed'});
      } else {
        throw error;
      }
    }
  }

  return {isSaving, runSave: task => runSave(() => runTask(task))};
}
