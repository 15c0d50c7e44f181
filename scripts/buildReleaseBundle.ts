import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { resolveRepositoryPath, runReactNativeCli } from './repository';

export type MobilePlatform = 'android' | 'ios';

export interface ReleaseBundle {
  assetsDirectory: string;
  bytecodePath: string;
  sourceMapPath: string;
}

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermesCompilerPath(): string {
  const relativePath = HERMES_COMPILER_PATHS[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  }
  return resolveRepositoryPath('node_modules/hermes-compiler/hermesc', relativePath);
}

/** Bundles and compiles index.js with the options of React Native's Gradle task. */
export function buildReleaseBundle(platform: MobilePlatform): ReleaseBundle {
  const outputDirectory = resolveRepositoryPath('build', platform);
  const assetsDirectory = path.join(outputDirectory, 'assets');
  const scriptPath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assetsDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--assets-dest=${assetsDirectory}`,
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // -output-source-map moves the debug information out of the bytecode.
  const compilerOptions = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(getHermesCompilerPath(), [...compilerOptions, '-out', bytecodePath, scriptPath]);

  return { assetsDirectory, bytecodePath, sourceMapPath };
}
