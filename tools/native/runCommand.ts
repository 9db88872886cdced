import {execFileSync} from 'node:child_process';

/** Returns the standard output of a command, and throws when its exit status is not 0. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: {...process.env, EXPO_NO_TELEMETRY: '1'},
  });
}
