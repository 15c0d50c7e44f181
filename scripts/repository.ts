import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');

export const resolveRepositoryPath = (...segments: string[]) =>
  path.resolve(REPOSITORY_ROOT, ...segments);

export const readTextFile = (filePath: string) =>
  readFileSync(resolveRepositoryPath(filePath), 'utf8');

/** Runs the React Native CLI and returns its standard output. Throws if it fails. */
export function runReactNativeCli(cliArguments: string[]): string {
  const cliPath = resolveRepositoryPath('node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
  });
}

/** Prints each message, and makes the process fail if there is one. */
export function reportErrors(errorMessages: string[]): void {
  for (const message of errorMessages) {
    // Xcode shows a line with this prefix as a build error.
    console.error(`error: ${message}`);
    process.exitCode = 1;
  }
}
