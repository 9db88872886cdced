import type {DatePicker} from '../../src/services/datePicker/types';

/** `answers` are the local times that the next pickers return. With none left, the picker is dismissed. */
export type FakeDatePicker = DatePicker & {answers: string[]};

export function createFakeDatePicker(): FakeDatePicker {
  const answers: string[] = [];
  return {
    answers,
    presentation: 'dialog',
    async pickDate() {
      const answer = answers.shift();
      return answer ? new Date(answer) : null;
    },
  };
}
