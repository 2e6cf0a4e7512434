import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'dotenv';
import { z } from 'zod';

export const buildTargetSchema = z.object({
  platform: z.enum(['android', 'ios']),
  buildType: z.enum(['debug', 'release']),
});
export type BuildTarget = z.infer<typeof buildTargetSchema>;

const SETTINGS_FILE_NAME = '.env.app';
const DEBUG_API_BASE_URL = 'http://127.0.0.1:3000';
const DEBUG_KEYSTORE_PATH = 'android/app/debug.keystore';

// These values are pasted unescaped into Java source, AndroidManifest.xml and an xcconfig file.
const embeddableTextSchema = z
  .string()
  .regex(/^[\w.~:/+=%-]+$/, 'must contain only letters, digits and _.~:/+=%-');

// Strict, so a misspelled name or a copy of the server's .env fails the build.
const settingsFileSchema = z
  .strictObject({
    API_BASE_URL: embeddableTextSchema
      .pipe(z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }))
      .transform(url => url.replace(/\/+$/, '')),
    BUGSNAG_API_KEY: z.string().regex(/^[0-9a-f]{32}$/, 'must be 32 hexadecimal digits'),
    ANDROID_GOOGLE_MAPS_API_KEY: embeddableTextSchema,
    ANDROID_GEOLOCATION_LICENSE_KEY: embeddableTextSchema,
    ANDROID_KEYSTORE_FILE: z.string(),
    ANDROID_KEYSTORE_PASSWORD: z.string(),
    ANDROID_KEY_ALIAS: z.string(),
    ANDROID_KEY_PASSWORD: z.string(),
    IOS_GEOLOCATION_LICENSE_KEY: embeddableTextSchema,
    IOS_DEVELOPMENT_TEAM: embeddableTextSchema,
  })
  .partial();
type SettingsFile = z.infer<typeof settingsFileSchema>;

export interface BuildSettings extends SettingsFile {
  API_BASE_URL: string;
  VERSION_NAME: string;
  VERSION_CODE: number;
}

function createSettingsError(problems: string[]): Error {
  return new Error(problems.map(problem => `${SETTINGS_FILE_NAME}: ${problem}`).join('\n'));
}

function readSettingsFile(projectDirectory: string): SettingsFile {
  const filePath = path.join(projectDirectory, SETTINGS_FILE_NAME);
  const entries = existsSync(filePath) ? Object.entries(parse(readFileSync(filePath))) : [];
  const result = settingsFileSchema.safeParse(
    Object.fromEntries(entries.filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  throw createSettingsError(
    result.error.issues.map(issue => [...issue.path, issue.message].join(' ')),
  );
}

function findReleaseProblems(
  settings: SettingsFile,
  platform: BuildTarget['platform'],
  projectDirectory: string,
): string[] {
  const problems = settingsFileSchema
    .keyof()
    .options.filter(name => name.startsWith(`${platform.toUpperCase()}_`) && !settings[name])
    .map(name => `${name} is required for a release build`);
  if (!settings.API_BASE_URL?.startsWith('https://')) {
    problems.push('API_BASE_URL must be an https:// address for a release build');
  }
  const keystorePath = platform === 'android' ? settings.ANDROID_KEYSTORE_FILE : undefined;
  if (keystorePath === path.resolve(projectDirectory, DEBUG_KEYSTORE_PATH)) {
    problems.push('ANDROID_KEYSTORE_FILE must not be the debug keystore, whose key is public');
  } else if (keystorePath && !existsSync(keystorePath)) {
    problems.push(`ANDROID_KEYSTORE_FILE must be an existing file, received ${keystorePath}`);
  }
  return problems;
}

/** Both stores need a build number that grows with the version: 1.2.3 gives 1002003. */
function computeVersionCode(version: string): number {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
    throw new Error(`package.json: version must be three numbers below 1000, received ${version}`);
  }
  return version.split('.').reduce((versionCode, part) => versionCode * 1000 + Number(part), 0);
}

/** Reads .env.app and package.json only: never the server's .env, nor the process environment. */
export function readBuildSettings(projectDirectory: string, target: BuildTarget): BuildSettings {
  const settings = readSettingsFile(projectDirectory);
  settings.ANDROID_KEYSTORE_FILE &&= path.resolve(projectDirectory, settings.ANDROID_KEYSTORE_FILE);
  if (target.buildType === 'release') {
    const problems = findReleaseProblems(settings, target.platform, projectDirectory);
    if (problems.length > 0) throw createSettingsError(problems);
  }
  const { version } = JSON.parse(readFileSync(path.join(projectDirectory, 'package.json'), 'utf8'));
  return {
    ...settings,
    API_BASE_URL: settings.API_BASE_URL ?? DEBUG_API_BASE_URL,
    VERSION_NAME: version,
    VERSION_CODE: computeVersionCode(version),
  };
}

export function formatXcconfig(settings: BuildSettings): string {
  const xcodeSettings = {
    MARKETING_VERSION: settings.VERSION_NAME,
    CURRENT_PROJECT_VERSION: settings.VERSION_CODE,
    DEVELOPMENT_TEAM: settings.IOS_DEVELOPMENT_TEAM,
    API_BASE_URL: settings.API_BASE_URL,
    BUGSNAG_API_KEY: settings.BUGSNAG_API_KEY,
    GEOLOCATION_LICENSE_KEY: settings.IOS_GEOLOCATION_LICENSE_KEY,
  };
  const lines = Object.entries(xcodeSettings).map(([name, value]) => `${name} = ${value ?? ''}`);
  // `//` starts a comment in an xcconfig file; the empty variable between the slashes prevents it.
  return lines.join('\n').replace(/\/(?=\/)/g, '/$()');
}
