import {WaveFile} from 'wavefile';
import {decodeWav} from './decodeWav';

const CHANNEL_COUNT_OFFSET = 22;
const CORRUPT_ERROR = expect.objectContaining({name: 'InvalidClipError', code: 'corrupt'});

function buildWav({
  samples = [0, 16384, -16384],
  bitDepth = '16',
  channelCount = 1,
  container = 'RIFF',
  fmt = {},
}) {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, 16000, bitDepth, samples, {container});
  Object.assign(wav.fmt, fmt);
  return wav.toBuffer();
}

test.each([
  ['8', [128, 192, 64]],
  ['16', [0, 2 ** 14, -(2 ** 14)]],
  ['24', [0, 2 ** 22, -(2 ** 22)]],
  ['32', [0, 2 ** 30, -(2 ** 30)]],
  ['32f', [0, 0.5, -0.5]],
  ['64', [0, 0.5, -0.5]],
])('scales samples of bit depth %s to ±1', (bitDepth, samples) => {
  const clip = decodeWav(buildWav({bitDepth, samples}));

  expect([...clip.samples]).toEqual([0, 0.5, -0.5].map(value => expect.closeTo(value, 2)));
});

test('reads the sample rate from the header', () => {
  expect(decodeWav(buildWav({fmt: {sampleRate: 44100}})).sampleRate).toBe(44100);
});

test('reads float samples under an extensible header', () => {
  const fmt = {
    chunkSize: 40,
    audioFormat: 0xfffe,
    cbSize: 22,
    validBitsPerSample: 32,
    subformat: [3, 0x00100000, 0xaa000080, 0x719b3800],
  };

  const clip = decodeWav(buildWav({bitDepth: '32f', samples: [0.25, -0.75], fmt}));

  expect([...clip.samples]).toEqual([0.25, -0.75]);
});

test('averages stereo channels', () => {
  const clip = decodeWav(buildWav({channelCount: 2, samples: [16384, 0, -16384, -16384]}));

  expect([...clip.samples]).toEqual([0.25, -0.5]);
});

test('keeps the whole samples of a truncated file', () => {
  expect([...decodeWav(buildWav({}).slice(0, -1)).samples]).toEqual([0, 0.5]);
});

test('reads bytes that start at an odd offset of their buffer', () => {
  const wavBytes = Buffer.concat([Buffer.alloc(1), buildWav({})]).subarray(1);

  expect([...decodeWav(wavBytes).samples]).toEqual([0, 0.5, -0.5]);
});

test.each([
  ['no bytes', new Uint8Array()],
  ['text', Buffer.from('This is not audio.')],
  ['a truncated header', buildWav({}).slice(0, 30)],
  ['zero channels', buildWav({}).fill(0, CHANNEL_COUNT_OFFSET, CHANNEL_COUNT_OFFSET + 2)],
  ['a sample rate of 1 Hz', buildWav({fmt: {sampleRate: 1}})],
  ['a big-endian container', buildWav({container: 'RIFX'})],
  ['a NaN sample', buildWav({bitDepth: '32f', samples: [0, NaN]})],
])('rejects %s as corrupt', (_, wavBytes) => {
  expect(() => decodeWav(wavBytes)).toThrow(CORRUPT_ERROR);
});
