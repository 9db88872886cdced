export type ToneOptions = {
  frequencyHz: number;
  sampleRate: number;
  amplitude?: number;
  durationSeconds?: number;
};

export function synthesizeTone({
  frequencyHz,
  sampleRate,
  amplitude = 0.5,
  durationSeconds = 1,
}: ToneOptions): Float32Array {
  return new Float32Array(Math.round(durationSeconds * sampleRate)).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}
