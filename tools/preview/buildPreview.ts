import {execFileSync} from 'node:child_process';
import {cpSync, mkdirSync, rmSync} from 'node:fs';

const OUTPUT_DIRECTORY = 'build/preview';

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(`${OUTPUT_DIRECTORY}/dev`, {recursive: true});
cpSync('dev/public', OUTPUT_DIRECTORY, {recursive: true});
execFileSync(
  'expo',
  [
    'export:embed',
    '--platform=web',
    '--entry-file=dev/index.tsx',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${OUTPUT_DIRECTORY}/dev/index.bundle`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ],
  {stdio: 'inherit', env: {...process.env, EXPO_NO_TELEMETRY: '1'}},
);
