import { execFileSync, spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';

let projectDirectory: string;

/** Does what the Podfile does at `pod install`. */
function generateXcconfig(): void {
  const commandArguments = ['--import', 'tsx', 'scripts/build-settings/main.ts', 'ios', 'debug'];
  const xcconfig = execFileSync(process.execPath, commandArguments, { cwd: projectDirectory });
  writeFileSync(path.join(projectDirectory, 'ios/BuildSettings.xcconfig'), xcconfig);
}

function runBuildPhase(configuration: 'Debug' | 'Release'): SpawnSyncReturns<string> {
  return spawnSync('ios/check-build-settings.sh', {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      NODE_BINARY: process.execPath,
      SRCROOT: path.join(projectDirectory, 'ios'),
    },
  });
}

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'kilopost ios '));
  mkdirSync(path.join(projectDirectory, 'ios'));
  for (const name of ['node_modules', 'scripts', 'package.json']) {
    symlinkSync(path.resolve(name), path.join(projectDirectory, name));
  }
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

it('passes a debug build without .env.app', () => {
  generateXcconfig();

  expect(runBuildPhase('Debug').status).toBe(0);
});

it('fails a release build with the name of a missing setting', () => {
  generateXcconfig();

  expect(runBuildPhase('Release')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('error: .env.app: IOS_GEOLOCATION_LICENSE_KEY is required'),
  });
});

it('fails a build when .env.app changed after pod install', () => {
  generateXcconfig();
  writeFileSync(path.join(projectDirectory, '.env.app'), 'API_BASE_URL=https://api.example.com');

  expect(runBuildPhase('Debug')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Run pod install again'),
  });
});
