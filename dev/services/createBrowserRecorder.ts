import type {Files} from '../../src/services/files/types';
import type {Recorder} from '../../src/services/recorder/types';

export function createBrowserRecorder(_files: Files): Recorder {
  return {recordClip: () => Promise.reject(new Error('No microphone source'))};
}
