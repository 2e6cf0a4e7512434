import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(dev|server|tests)\//,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

/** Returns the entries of a source map's `sources` that must never be in a phone bundle. */
export function findDevelopmentSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath).replaceAll(path.sep, '/'))
    .filter(relativePath =>
      DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(relativePath)),
    );
}
