import {encodeWav} from '../dev/audio/encodeWav';
import {synthesizeCry} from '../dev/audio/synthesizeCry';
import type {FakeServices} from './fakes/createFakeServices';
import {advanceTime, pressControl} from './renderApp';

/** Runs a whole check from the idle Cry tab while the microphone delivers `samples`. */
export async function recordCry(services: FakeServices, samples = synthesizeCry()) {
  services.recorder.wavBytes = encodeWav(samples, 16000);
  await pressControl('Tap to listen');
  await advanceTime(5500);
}
