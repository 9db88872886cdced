import {sum} from 'd3-array';
import {unzipSync, Zip, type ZipInputFile} from 'fflate';
import {assertByteCount, TransferError} from './errors';

export type NamedFile = {name: string; bytes: Uint8Array};
export type ChecksummedFile = NamedFile & {crc32: number};

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPRESSION_NONE = 0;

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Extracts the files whose path matches `pathPattern`, up to `maxByteCount` in total. */
export function readZip(bytes: Uint8Array, pathPattern: RegExp, maxByteCount: number): NamedFile[] {
  let byteCount = 0;
  try {
    const contents = unzipSync(bytes, {
      filter({name, originalSize}) {
        const isSelected = pathPattern.test(name) && !name.startsWith('__MACOSX/');
        byteCount += isSelected ? originalSize : 0;
        assertByteCount(byteCount, maxByteCount);
        return isSelected;
      },
    });
    return Object.keys(contents).map(name => ({name, bytes: contents[name]}));
  } catch (error) {
    throw error instanceof TransferError
      ? error
      : new TransferError('corruptArchive', `Cannot read the ZIP archive: ${error}`);
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Stores `files` without compression, which is several times faster on Hermes. Unlike `zipSync`,
 * the stream accepts checksums that are already computed.
 */
export function writeZip(files: ChecksummedFile[]): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk, isFinal) => {
      if (error) {
        reject(error);
        return;
      }
      chunks.push(chunk);
      if (isFinal) {
        resolve(concatenateChunks(chunks));
      }
    });
    for (const {name, bytes, crc32} of files) {
      const input: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: crc32,
        compression: COMPRESSION_NONE,
      };
      zip.add(input);
      input.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
    }
    zip.end();
  });
}
