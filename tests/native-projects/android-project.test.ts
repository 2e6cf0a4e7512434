import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { describe, expect, it } from 'vitest';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

function readElements(filePath: string, tagName = '*'): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(readFileSync(filePath, 'utf8'), 'text/xml');
  return [...document.getElementsByTagName(tagName)];
}

function listPermissions(manifestPath: string, mergeRule: 'remove' | null): (string | null)[] {
  return readElements(manifestPath, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === mergeRule)
    .map(element => element.getAttribute('android:name'));
}

/** A file in `values` defines one resource per element; any other file is one resource. */
function listDefinedResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  return type === 'values'
    ? readElements(filePath).map(element => `@${element.tagName}/${element.getAttribute('name')}`)
    : [`@${type}/${path.parse(filePath).name}`];
}

function listReferencedResources(filePath: string): string[] {
  return readElements(filePath)
    .flatMap(element => [
      element.textContent ?? '',
      ...[...element.attributes].map(({ value }) => value),
    ])
    .filter(value => /^@\w+\/\w+$/.test(value));
}

describe('permissions', () => {
  it('requests only network, camera and foreground location', () => {
    expect(listPermissions(MANIFEST_PATH, null)).toEqual([
      'android.permission.INTERNET',
      'android.permission.CAMERA',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  it.each([
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.ACTIVITY_RECOGNITION',
    'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
  ])('removes %s, which the location library merges', permission => {
    expect(listPermissions(MANIFEST_PATH, 'remove')).toContain(permission);
  });

  it('inherits from npm packages only permissions that need no prompt', () => {
    const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
    const removedPermissions = listPermissions(MANIFEST_PATH, 'remove');

    const inheritedPermissions = Object.keys(dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(manifestPath => listPermissions(manifestPath, null))
      .filter(permission => !removedPermissions.includes(permission));

    expect(new Set(inheritedPermissions)).toEqual(
      new Set([
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.WAKE_LOCK',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ]),
    );
  });
});

describe('backups', () => {
  it.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attributeName, expectedValue) => {
    const [application] = readElements(MANIFEST_PATH, 'application');

    expect(application.getAttribute(attributeName)).toBe(expectedValue);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', tagName => {
    const [rules] = readElements(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`, tagName);

    const domains = [...rules.getElementsByTagName('exclude')].map(rule =>
      rule.getAttribute('domain'),
    );

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

describe('references', () => {
  it('defines every resource that the manifest or another resource names', () => {
    const resourcePaths = readdirSync(RESOURCE_DIRECTORY, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name));

    const references = [
      MANIFEST_PATH,
      ...resourcePaths.filter(filePath => filePath.endsWith('.xml')),
    ]
      .flatMap(listReferencedResources)
      // AppCompat defines the abc_ resources.
      .filter(reference => !reference.includes('/abc_'));

    expect(references).toContain('@drawable/bootsplash_logo');
    expect(resourcePaths.flatMap(listDefinedResources)).toEqual(expect.arrayContaining(references));
  });

  it.each(['application', 'activity'])('defines the class of the %s element', tagName => {
    const className = readElements(MANIFEST_PATH, tagName)[0]
      .getAttribute('android:name')
      ?.slice(1);

    const source = readFileSync(
      `android/app/src/main/java/com/kilopost/app/${className}.kt`,
      'utf8',
    );

    expect(source).toContain(`class ${className} `);
  });

  it.each(['com.google.android.geo.API_KEY', 'com.transistorsoft.locationmanager.license'])(
    'takes %s from a placeholder that build.gradle assigns',
    name => {
      const placeholderName = readElements(MANIFEST_PATH, 'meta-data')
        .find(element => element.getAttribute('android:name') === name)
        ?.getAttribute('android:value')
        ?.match(/^\$\{(\w+)\}$/)?.[1];

      expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(
        `manifestPlaceholders["${placeholderName}"] =`,
      );
    },
  );
});
