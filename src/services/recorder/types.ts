export type RecordingProgress = {
  elapsedSeconds: number;
  /** Loudness of the latest buffer in dB relative to full scale. */
  levelDb: number;
};

export type RecordingOptions = {
  /** The WAV file to write. The caller deletes it, whatever the outcome. */
  path: string;
  durationSeconds: number;
  signal: AbortSignal;
  onProgress: (progress: RecordingProgress) => void;
};

export interface Recorder {
  /** Records mono 16-bit PCM. Rejects when `signal` aborts or the microphone stops delivering audio. */
  recordClip(options: RecordingOptions): Promise<void>;
}
