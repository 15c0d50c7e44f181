import path from 'node:path';
import { REPOSITORY_ROOT } from './repository';

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(bench|dev|scripts|test)\//,
  /^src\/.*\.test\.tsx?$/,
  /(^|\/)node_modules\/(react-dom|react-native-web)\//,
];

/** Returns the paths, out of a source map's absolute `sources`, that a release must not hold. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources
    .map(source => path.relative(REPOSITORY_ROOT, source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(source)));
}
