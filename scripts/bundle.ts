// Builds both release bundles into build/, prints their sizes and checks their content.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';
import { buildReleaseBundle, type MobilePlatform } from './buildReleaseBundle';
import { findDevelopmentSources } from './findDevelopmentSources';
import { readTextFile, reportErrors, resolveRepositoryPath } from './repository';

const ANDROID_BUDGET_BYTES = { bytecode: 4_600_000, total: 6_000_000 };

/** The native projects package these directories without Metro. */
const FONT_DIRECTORIES = ['src/assets', 'node_modules/@react-native-vector-icons/ionicons/fonts'];

const sourceMapSchema = z.object({ sources: z.array(z.string()).nonempty() });

const formatMegabytes = (sizeBytes: number) => `${(sizeBytes / 1_000_000).toFixed(2)} MB`;

function sumFileSizes(directories: string[]): number {
  return directories
    .map(directory => resolveRepositoryPath(directory))
    .flatMap(directory =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(entryPath =>
        statSync(path.join(directory, entryPath)),
      ),
    )
    .filter(stats => stats.isFile())
    .reduce((totalBytes, stats) => totalBytes + stats.size, 0);
}

function findBudgetErrors(sizeBytes: typeof ANDROID_BUDGET_BYTES): string[] {
  return (['bytecode', 'total'] as const)
    .filter(name => sizeBytes[name] > ANDROID_BUDGET_BYTES[name])
    .map(
      name =>
        `android ${name} size is ${sizeBytes[name]} bytes, expected at most ${ANDROID_BUDGET_BYTES[name]}`,
    );
}

function buildAndCheckBundle(platform: MobilePlatform): void {
  const { assetsDirectory, bytecodePath, sourceMapPath } = buildReleaseBundle(platform);

  const bytecode = statSync(bytecodePath).size;
  const total = bytecode + sumFileSizes([assetsDirectory, ...FONT_DIRECTORIES]);
  console.log(
    `${platform}: ${formatMegabytes(bytecode)} of bytecode, ${formatMegabytes(total)} with assets and fonts`,
  );
  if (platform === 'android') {
    reportErrors(findBudgetErrors({ bytecode, total }));
  }

  const { sources } = sourceMapSchema.parse(JSON.parse(readTextFile(sourceMapPath)));
  reportErrors(
    findDevelopmentSources(sources).map(source => `${platform} bundle contains ${source}`),
  );
}

buildAndCheckBundle('android');
buildAndCheckBundle('ios');
