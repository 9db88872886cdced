import {readFileSync} from 'node:fs';
import path from 'node:path';

export function readCryFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures/cry', fileName));
}
