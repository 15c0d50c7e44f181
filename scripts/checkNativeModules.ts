// Runs autolinking and codegen, which need no SDK, and compares their output with the projects.
import { existsSync, rmSync } from 'node:fs';
import { z } from 'zod/v3';
import { readTextFile, reportErrors, resolveRepositoryPath, runReactNativeCli } from './repository';

const CODEGEN_DIRECTORY = 'build/codegen';
const JAVA_SPEC_PATH = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeWifiBindingSpec.java`;
const KOTLIN_MODULE_PATH = 'android/app/src/main/java/com/roundout/app/WifiBindingModule.kt';

const autolinkingSchema = z.object({
  dependencies: z.record(z.object({ platforms: z.record(z.unknown()) })),
});

const lockfileSchema = z.object({ packages: z.record(z.object({ dev: z.boolean().optional() })) });

/** Includes transitive packages, because autolinking finds only direct dependencies. */
function listNativePackages(): string[] {
  const { packages } = lockfileSchema.parse(JSON.parse(readTextFile('package-lock.json')));
  return Object.entries(packages)
    .filter(([directory, { dev }]) => directory !== '' && !dev)
    .map(([directory]) => directory)
    .filter(directory => existsSync(resolveRepositoryPath(directory, 'android')))
    .map(directory => directory.replace('node_modules/', ''));
}

function findAutolinkingErrors(): string[] {
  const linked = autolinkingSchema.parse(JSON.parse(runReactNativeCli(['config']))).dependencies;
  const packageNames = listNativePackages();
  console.log(`Checking autolinking of ${packageNames.length} native packages`);
  return packageNames.flatMap(packageName =>
    ['android', 'ios']
      .filter(platform => !linked[packageName]?.platforms[platform])
      .map(platform => `Autolinking does not link ${packageName} on ${platform}`),
  );
}

/** Converts `Promise promise` to `promise: Promise`. */
const convertParameterToKotlin = (javaParameter: string) =>
  javaParameter.split(' ').reverse().join(': ');

function findSignatureErrors(): string[] {
  rmSync(resolveRepositoryPath(CODEGEN_DIRECTORY), { recursive: true, force: true });
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);

  const javaMethods = [...readTextFile(JAVA_SPEC_PATH).matchAll(/abstract \w+ (\w+)\((.*)\);/g)];
  console.log(`Checking ${javaMethods.length} generated methods against the Kotlin module`);
  const kotlinSource = readTextFile(KOTLIN_MODULE_PATH);
  return javaMethods
    .map(([, name, parameters = '']) => {
      const kotlinParameters = parameters.split(', ').map(convertParameterToKotlin).join(', ');
      return `override fun ${name}(${kotlinParameters})`;
    })
    .filter(signature => !kotlinSource.includes(signature))
    .map(signature => `${KOTLIN_MODULE_PATH} lacks "${signature}"`);
}

reportErrors([...findAutolinkingErrors(), ...findSignatureErrors()]);
