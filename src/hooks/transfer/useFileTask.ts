import {useState} from 'react';
import {TransferError, type TransferErrorCode} from '../../domain/transfer/errors';
import {createProgressReporter, type ReportProgress} from '../../domain/transfer/progress';
import {useSaveTask} from '../useSaveTask';

export type FileErrorCode = TransferErrorCode | 'unreadableFile';
export type FileTaskPhase = 'reading' | 'checking';
export type FileTaskProgress = {phase: FileTaskPhase; fraction: number};

type Task = (startPhase: (phase: FileTaskPhase) => ReportProgress) => Promise<void>;

export type FileTask = {
  isRunning: boolean;
  /** Null until the task has run long enough to report progress. */
  progress: FileTaskProgress | null;
  errorCode: FileErrorCode | null;
  /** Runs `task` unless one is running. A rejection sets `errorCode`. */
  runTask: (task: Task) => Promise<void>;
};

/** The state of picking and checking a file, for import and restore. */
export function useFileTask(): FileTask {
  const [progress, setProgress] = useState<FileTaskProgress | null>(null);
  const [errorCode, setErrorCode] = useState<FileErrorCode | null>(null);
  const {isSaving, runSave} = useSaveTask();

  async function trackTask(task: Task): Promise<void> {
    try {
      await task(phase => createProgressReporter(fraction => setProgress({phase, fraction})));
      setErrorCode(null);
    } catch (error) {
      setErrorCode(error instanceof TransferError ? error.code : 'unreadableFile');
    } finally {
      setProgress(null);
    }
  }

  return {
    isRunning: isSaving,
    progress,
    errorCode,
    runTask: task => runSave(() => trackTask(task)),
  };
}
