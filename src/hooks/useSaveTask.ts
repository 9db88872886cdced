import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from './useShowToast';

export type SaveTask = {
  isSaving: boolean;
  /** Runs `task` unless one is running, so a double tap saves once. A rejection shows an error toast. */
  runSave: (task: () => Promise<unknown>) => Promise<void>;
};

export function useSaveTask(): SaveTask {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runSave(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsSaving(true);
    try {
      await task();
    } catch {
      showToast({message: t('common.saveError'), tone: 'danger'});
    } finally {
      isRunningRef.current = false;
      setIsSaving(false);
    }
  }

  return {isSaving, runSave};
}
