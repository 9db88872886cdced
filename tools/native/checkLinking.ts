import assert from 'node:assert/strict';
import {existsSync, globSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {runCommand} from './runCommand';

const CODEGEN_DIRECTORY = 'build/native/codegen';

function runAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(runCommand('expo-modules-autolinking', [command, '-p', platform, '--json']));
}

/** A class name in expo-module.config.json that no source declares fails only at compile time. */
function checkModuleClasses(moduleDirectory: string, platform: 'android' | 'apple'): void {
  const config = JSON.parse(readFileSync(`${moduleDirectory}/expo-module.config.json`, 'utf8'));
  const classNames: string[] = config[platform].modules;
  for (const className of classNames) {
    const sourcePath =
      platform === 'android'
        ? `${moduleDirectory}/android/src/main/java/${className.replaceAll('.', '/')}.kt`
        : `${moduleDirectory}/ios/${className}.swift`;
    assert(existsSync(sourcePath), `Expected ${className} in ${sourcePath}`);
  }
}

/** Checks that each local module, and each dependency that has native code, is linked. */
export function checkAutolinking(platform: 'android' | 'ios'): string {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const expoConfig = runAutolinking<{modules: {packageName: string}[]}>('resolve', expoPlatform);
  const reactNativeConfig = runAutolinking<{dependencies: object}>('react-native-config', platform);
  const linkedNames = new Set([
    ...expoConfig.modules.map(expoModule => expoModule.packageName),
    ...Object.keys(reactNativeConfig.dependencies),
  ]);

  const moduleDirectories = globSync('modules/*');
  const localNames = moduleDirectories.map(directory => path.basename(directory));
  const libraryNames = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const unlinkedNames = [...localNames, ...libraryNames].filter(name => !linkedNames.has(name));
  assert.deepEqual(unlinkedNames, [], `Not autolinked on ${platform}: ${unlinkedNames}`);
  moduleDirectories.forEach(directory => checkModuleClasses(directory, expoPlatform));

  return `${linkedNames.size} packages, including ${localNames.join(' and ')}`;
}

export function checkCodegen(): string {
  rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', 'all', '--outputPath', CODEGEN_DIRECTORY],
  ]);
  const javaFileCount = globSync(`${CODEGEN_DIRECTORY}/**/*.java`).length;
  const objectiveCFileCount = globSync(`${CODEGEN_DIRECTORY}/**/*.mm`).length;
  const summary = `${javaFileCount} Java and ${objectiveCFileCount} Objective-C++ files`;
  assert(javaFileCount > 0 && objectiveCFileCount > 0, `Codegen produced ${summary}`);
  return summary;
}
