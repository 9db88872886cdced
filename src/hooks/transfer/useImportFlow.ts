import {useState} from 'react';
import {listOpenQuestions} from '../../domain/transfer/import/questions';
import type {
  ImportAnswers,
  ImportPreview,
  ImportQuestion,
  ImportSource,
} from '../../domain/transfer/import/types';
import type {ReportProgress} from '../../domain/transfer/progress';
import {pickImportSource, prepareImport} from '../../redux/thunks/importThunks';
import {type FileTask, useFileTask} from './useFileTask';
import {useAppDispatch} from '../useStore';

type ImportStep =
  | {name: 'chooseFile'}
  | {name: 'question'; question: ImportQuestion; submitAnswer: (answer: ImportAnswers) => void}
  | {name: 'preview'; preview: ImportPreview};

export type ImportFlow = {step: ImportStep; fileTask: FileTask; chooseFile: () => void};

/** Leads from the file picker through the file's questions to the preview. It saves nothing. */
export function useImportFlow(babyId: string): ImportFlow {
  const dispatch = useAppDispatch();
  const fileTask = useFileTask();
  const [step, setStep] = useState<ImportStep>({name: 'chooseFile'});

  async function showNextStep(
    source: ImportSource,
    answers: ImportAnswers,
    reportProgress: ReportProgress,
  ): Promise<void> {
    const [question] = listOpenQuestions(source, answers);
    if (question) {
      const submitAnswer = (answer: ImportAnswers): Promise<void> =>
        fileTask.runTask(startPhase =>
          showNextStep(source, {...answers, ...answer}, startPhase('checking')),
        );
      setStep({name: 'question', question, submitAnswer});
    } else {
      const preview = await dispatch(prepareImport(source, babyId, answers, reportProgress));
      setStep({name: 'preview', preview});
    }
  }

  function chooseFile(): Promise<void> {
    return fileTask.runTask(async startPhase => {
      const source = await dispatch(pickImportSource(startPhase('reading')));
      if (source) {
        await showNextStep(source, {}, startPhase('checking'));
      }
    });
  }

  return {step, fileTask, chooseFile};
}
