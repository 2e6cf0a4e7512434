import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';

const TOOL_TIMEOUT_MS = 180_000;

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> } | undefined>;
  project: { android: object };
}

function runNodeScript(...commandArguments: string[]): string {
  return execFileSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

function readWithSingleSpaces(filePath: string): string {
  return readFileSync(filePath, 'utf8').replace(/\s+/g, ' ');
}

describe('autolinking', () => {
  let config: AutolinkingConfig;

  beforeAll(() => {
    config = JSON.parse(runNodeScript('node_modules/react-native/cli.js', 'config'));
  }, TOOL_TIMEOUT_MS);

  it.each(Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android/src`)))(
    'links %s on both platforms',
    packageName => {
      expect(config.dependencies[packageName]?.platforms).toMatchObject({
        android: { sourceDir: expect.any(String) },
        ios: { podspecPath: expect.any(String) },
      });
    },
  );

  it('finds the Android activity to launch', () => {
    expect(config.project.android).toMatchObject({
      applicationId: 'com.kilopost.app',
      mainActivity: '.MainActivity',
    });
  });
});

describe('codegen', () => {
  let outputDirectory: string;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'kilopost-codegen-'));
    runNodeScript(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    );
  }, TOOL_TIMEOUT_MS);

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('generates the Java method that CrashReporterModule.kt overrides', () => {
    const specSource = readWithSingleSpaces(
      `${outputDirectory}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeCrashReporterSpec.java`,
    );

    const [, methodName, parameters] = specSource.match(/abstract void (\w+)\((.*?)\)/) ?? [];
    const kotlinParameters = parameters.replace(/(\w+) (\w+)/g, '$2: $1');

    expect(
      readWithSingleSpaces('android/app/src/main/java/com/kilopost/app/CrashReporterModule.kt'),
    ).toContain(`override fun ${methodName}(${kotlinParameters})`);
  });

  it('generates the Objective-C method that CrashReporterModule.mm implements', () => {
    const specHeader = readWithSingleSpaces(
      `${outputDirectory}/build/generated/ios/ReactCodegen/KilopostSpecs/KilopostSpecs.h`,
    );

    const [declaration] = specHeader.match(/- \(void\)[^;]+/) ?? [];

    expect(readWithSingleSpaces('ios/Kilopost/CrashReporterModule.mm')).toContain(
      `${declaration} {`,
    );
  });
});

it.each([
  ['android/app/src/main/java/com/kilopost/app/MainActivity.kt', `String = "${appName}"`],
  ['ios/Kilopost/SceneDelegate.swift', `withModuleName: "${appName}"`],
])('%s starts the component that index.js registers', (filePath, expectedText) => {
  expect(readFileSync(filePath, 'utf8')).toContain(expectedText);
});
