import type {Files} from '../../src/services/files/types';
import type {Recorder} from '../../src/services/recorder/types';

export type FakeRecorder = Recorder & {
  /** The content of the recorded file. */
  wavBytes: Uint8Array;
  isFailing: boolean;
  recordingCount: number;
};

/** Like the real recorder, it creates the file at once and leaves it behind after an abort or a failure. */
export function createFakeRecorder(files: Files): FakeRecorder {
  const recorder: FakeRecorder = {
    wavBytes: new Uint8Array(),
    isFailing: false,
    recordingCount: 0,
    async recordClip({path, durationSeconds, signal, onProgress}) {
      recorder.recordingCount += 1;
      await files.writeBytes(path, recorder.wavBytes);
      if (recorder.isFailing) {
        throw new Error('Injected recorder failure');
      }
      onProgress({elapsedSeconds: 0, levelDb: -20});
      await new Promise<void>((resolve, reject) => {
        setTimeout(resolve, durationSeconds * 1000);
        signal.addEventListener('abort', () => reject(new Error('Recording was aborted')));
      });
    },
  };
  return recorder;
}
