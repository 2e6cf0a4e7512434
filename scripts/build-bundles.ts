// Builds the release JavaScript of both phone apps as Gradle and Xcode do, without either SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findDevelopmentSources } from './development-sources';

const OUTPUT_DIRECTORY = 'build';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function bundleJavaScript(platform: string, basePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${basePath}.js`,
      `--sourcemap-output=${basePath}.map`,
    ],
    { stdio: 'inherit' },
  );
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // If Metro changed its path format, the check below would pass without matching anything.
  const entryPath = path.resolve('index.js');
  if (!sources.includes(entryPath)) throw new Error(`${sourceMapPath} does not list ${entryPath}`);

  const developmentSources = findDevelopmentSources(sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code:\n${developmentSources.join('\n')}`);
  }
}

function compileBytecode(basePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  execFileSync(
    path.resolve('node_modules/hermes-compiler/hermesc', hermescPath),
    // -output-source-map moves the debug information out of the bytecode.
    ['-w', '-O', '-emit-binary', '-output-source-map', `-out=${basePath}.hbc`, `${basePath}.js`],
    { stdio: 'inherit' },
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  bundleJavaScript(platform, basePath);
  checkSourceMap(`${basePath}.map`);
  compileBytecode(basePath);
  console.log(`${basePath}.hbc: ${(statSync(`${basePath}.hbc`).size / 1e6).toFixed(2)} MB`);
}
