// Usage: npm run --silent analyze:audio -- <wav_file_or_directory>...
// Prints one JSON line per clip. An invalid clip prints {path, error} and sets exit code 1.
import {existsSync} from 'node:fs';
import {analyzeWavFile, listWavFiles} from './cry/analyzeWavFile';

const inputPaths = process.argv.slice(2);
const missingPath = inputPaths.find(inputPath => !existsSync(inputPath));
if (inputPaths.length === 0) {
  console.error('Usage: npm run --silent analyze:audio -- <wav_file_or_directory>...');
  process.exitCode = 2;
} else if (missingPath !== undefined) {
  console.error(`No such file or directory: ${missingPath}`);
  process.exitCode = 2;
} else {
  for (const filePath of inputPaths.flatMap(listWavFiles)) {
    const report = analyzeWavFile(filePath);
    console.log(JSON.stringify(report));
    if ('error' in report) {
      process.exitCode = 1;
    }
  }
}
