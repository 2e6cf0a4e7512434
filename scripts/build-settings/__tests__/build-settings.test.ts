import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { formatXcconfig, readBuildSettings } from '../build-settings';

const ANDROID_DEBUG = { platform: 'android', buildType: 'debug' } as const;
const ANDROID_RELEASE = { platform: 'android', buildType: 'release' } as const;
const IOS_RELEASE = { platform: 'ios', buildType: 'release' } as const;

const ANDROID_SETTINGS = {
  API_BASE_URL: 'https://api.example.com',
  ANDROID_GOOGLE_MAPS_API_KEY: 'maps-key',
  ANDROID_GEOLOCATION_LICENSE_KEY: 'android.license.key',
  ANDROID_KEYSTORE_FILE: 'upload.keystore',
  ANDROID_KEYSTORE_PASSWORD: 'store-password',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-password',
};
const IOS_SETTINGS = {
  API_BASE_URL: 'https://api.example.com',
  IOS_GEOLOCATION_LICENSE_KEY: 'ios.license.key',
  IOS_DEVELOPMENT_TEAM: 'ABCDE12345',
};

function createProject(files: Record<string, string> = {}): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'kilopost-settings-'));
  onTestFinished(() => rmSync(projectDirectory, { recursive: true }));
  const defaultFiles = { 'package.json': '{ "version": "1.2.3" }', 'upload.keystore': '' };
  for (const [fileName, content] of Object.entries({ ...defaultFiles, ...files })) {
    writeFileSync(path.join(projectDirectory, fileName), content);
  }
  return projectDirectory;
}

function createProjectWithSettings(settings: Record<string, string>): string {
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}`);
  return createProject({ '.env.app': lines.join('\n') });
}

describe('a debug build', () => {
  it("ignores the server's .env when .env.app is missing", () => {
    const project = createProject({
      '.env': 'JWT_SECRET=secret\nAPI_BASE_URL=https://server.test',
    });

    expect(readBuildSettings(project, ANDROID_DEBUG)).toEqual({
      API_BASE_URL: 'http://127.0.0.1:3000',
      VERSION_NAME: '1.2.3',
      VERSION_CODE: 1_002_003,
    });
  });

  it('accepts an unchanged copy of .env.app.example', () => {
    const project = createProject({ '.env.app': readFileSync('.env.app.example', 'utf8') });

    expect(readBuildSettings(project, ANDROID_DEBUG).API_BASE_URL).toBe('http://127.0.0.1:3000');
  });

  it.each(['https://api.example.com/', ' https://api.example.com ', '"https://api.example.com"'])(
    'normalizes API_BASE_URL=%s',
    API_BASE_URL => {
      const settings = readBuildSettings(
        createProjectWithSettings({ API_BASE_URL }),
        ANDROID_DEBUG,
      );

      expect(settings.API_BASE_URL).toBe('https://api.example.com');
    },
  );

  it.each([
    ['API_BASE_URL', 'api.example.com'],
    ['API_BASE_URL', 'https://api.example.com/$(HOME)'],
    ['ANDROID_GOOGLE_MAPS_API_KEY', '<your key>'],
    ['BUGSNAG_API_KEY', 'abc123'],
    ['JWT_SECRET', 'a-server-setting'],
  ])('fails by name for %s=%s', (name, value) => {
    const project = createProjectWithSettings({ [name]: value });

    expect(() => readBuildSettings(project, ANDROID_DEBUG)).toThrow(name);
  });

  it.each(['1.2', '1.2.3-beta.1', '1.1000.0'])('fails for version %s', version => {
    const project = createProject({ 'package.json': JSON.stringify({ version }) });

    expect(() => readBuildSettings(project, ANDROID_DEBUG)).toThrow(`received ${version}`);
  });
});

describe.each([
  { target: ANDROID_RELEASE, settings: ANDROID_SETTINGS },
  { target: IOS_RELEASE, settings: IOS_SETTINGS },
])('a release build for $target.platform', ({ target, settings }) => {
  it("needs neither a Bugsnag key nor the other platform's settings", () => {
    expect(() => readBuildSettings(createProjectWithSettings(settings), target)).not.toThrow();
  });

  it.each(Object.keys(settings))('fails by name without %s', name => {
    const project = createProjectWithSettings({ ...settings, [name]: '' });

    expect(() => readBuildSettings(project, target)).toThrow(`.env.app: ${name} `);
  });

  it('fails for an http address', () => {
    const project = createProjectWithSettings({ ...settings, API_BASE_URL: 'http://example.com' });

    expect(() => readBuildSettings(project, target)).toThrow('API_BASE_URL must be an https://');
  });
});

it.each([
  ['./android/app/debug.keystore', 'must not be the debug keystore'],
  ['missing.keystore', 'must be an existing file'],
])('refuses %s as the release keystore', (ANDROID_KEYSTORE_FILE, expectedMessage) => {
  const project = createProjectWithSettings({ ...ANDROID_SETTINGS, ANDROID_KEYSTORE_FILE });

  expect(() => readBuildSettings(project, ANDROID_RELEASE)).toThrow(expectedMessage);
});

describe('formatXcconfig', () => {
  const settings = { ...ANDROID_SETTINGS, VERSION_NAME: '1.2.3', VERSION_CODE: 1_002_003 };

  it('escapes the double slash that would start a comment', () => {
    expect(formatXcconfig(settings)).toContain('API_BASE_URL = https:/$()/api.example.com\n');
  });

  it('omits the Android signing passwords', () => {
    expect(formatXcconfig(settings)).not.toContain('password');
  });
});
