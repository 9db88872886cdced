import assert from 'node:assert/strict';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {runCommand} from './runCommand';

const MAX_BYTECODE_MEGABYTES = 7;
const HOST_DIRECTORY_NAME = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HOST_DIRECTORY_NAME}/hermesc`;

type SourceMap = {sources: string[]; sections?: {map: SourceMap}[]};

function listSources(sourceMap: SourceMap): string[] {
  return sourceMap.sections?.flatMap(section => listSources(section.map)) ?? sourceMap.sources;
}

/** Builds a release bundle as Gradle and Xcode do, and checks its contents and bytecode size. */
export function checkBundle(platform: 'android' | 'ios'): string {
  const outputDirectory = `build/native/${platform}`;
  const bundlePath = `${outputDirectory}/main.js`;
  const bytecodePath = `${outputDirectory}/main.hbc`;
  mkdirSync(outputDirectory, {recursive: true});

  runCommand('expo', [
    'export:embed',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', outputDirectory],
  ]);
  const sources = listSources(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  assert(sources.includes('/App.tsx'), 'Expected /App.tsx among the source map paths');
  const developmentSources = sources.filter(source => /^\/(dev|test|tools)\//.test(source));
  assert.deepEqual(developmentSources, [], `Release bundle includes ${developmentSources}`);

  runCommand(HERMES_COMPILER_PATH, [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const megabytes = statSync(bytecodePath).size / 1e6;
  assert(
    megabytes < MAX_BYTECODE_MEGABYTES,
    `Expected under ${MAX_BYTECODE_MEGABYTES} MB of bytecode, received ${megabytes} MB`,
  );
  return `${sources.length} modules, ${megabytes.toFixed(2)} MB of bytecode`;
}
