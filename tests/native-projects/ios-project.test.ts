import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseOpenStepPlist } from '@bacons/xcode/json';
import plist from 'plist';
import { describe, expect, it } from 'vitest';
import { formatXcconfig } from '../../scripts/build-settings/build-settings';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  lastKnownFileType?: string;
  fileRef: string;
  files: string[];
  children?: string[];
  buildPhases: string[];
  buildConfigurationList: string;
  buildConfigurations: string[];
  baseConfigurationReference: string;
  shellScript?: string;
}

const readIosFile = (filePath: string): string => readFileSync(path.join('ios', filePath), 'utf8');

const infoPlistText = readIosFile('Kilopost/Info.plist');
const infoPlist = plist.parse(infoPlistText);
const projectText = readIosFile('Kilopost.xcodeproj/project.pbxproj');
const objects = parseOpenStepPlist(projectText).objects as Record<string, ProjectObject>;
const appFilePaths = readdirSync('ios/Kilopost', { recursive: true, encoding: 'utf8' }).map(
  filePath => `Kilopost/${filePath}`,
);

function findObjects(isa: string): ProjectObject[] {
  return Object.values(objects).filter(object => object.isa === isa);
}

/** Replaces a localized resource by its file for each language. */
function listBuildPhaseFiles(isa: string): ProjectObject[] {
  return findObjects(isa)[0]
    .files.map(buildFileId => objects[objects[buildFileId].fileRef])
    .flatMap(file => file.children?.map(childId => objects[childId]) ?? file);
}

describe('Info.plist', () => {
  const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

  it('has purpose text only for the camera, location and the APIs that libraries link', () => {
    expect(usageKeys.filter(key => infoPlist[key] !== '')).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has the precise location purpose that the permissions adapter requests', () => {
    expect(infoPlist.NSLocationTemporaryUsageDescriptionDictionary).toHaveProperty('CheckIn');
  });

  it('has a Vietnamese translation of every purpose text', () => {
    const purposeKeys = Object.keys(infoPlist.NSLocationTemporaryUsageDescriptionDictionary);

    const translations = parseOpenStepPlist(
      `{${readIosFile('Kilopost/vi.lproj/InfoPlist.strings')}}`,
    );

    expect(Object.keys(translations).sort()).toEqual([...usageKeys, ...purposeKeys].sort());
  });

  it('declares only the background modes that the location library requires', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['fetch', 'location']);
  });

  it('allows plain HTTP only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('names a scene delegate class that exists', () => {
    const [scene] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readIosFile(`Kilopost/${className}.swift`)).toContain(`class ${className}:`);
  });

  it('registers the font of the icon package', () => {
    expect(infoPlist.UIAppFonts).toEqual(
      readdirSync('node_modules/@react-native-vector-icons/ionicons/fonts'),
    );
  });

  it('uses only variables of Xcode and of the generated xcconfig file', () => {
    const xcconfig = formatXcconfig({ API_BASE_URL: '', VERSION_NAME: '', VERSION_CODE: 1 });

    const otherVariableNames = [...infoPlistText.matchAll(/\$\((\w+)\)/g)]
      .map(([, name]) => name)
      .filter(name => !new RegExp(`^${name} =`, 'm').test(xcconfig));

    expect(otherVariableNames).toEqual([
      'EXECUTABLE_NAME',
      'PRODUCT_BUNDLE_IDENTIFIER',
      'PRODUCT_NAME',
      'PRODUCT_MODULE_NAME',
    ]);
  });
});

describe('privacy manifest', () => {
  it.each(['PreciseLocation', 'PhotosorVideos', 'UserID', 'Name', 'OtherUserContent', 'CrashData'])(
    'declares %s as linked to the user and not used for tracking',
    dataType => {
      const manifest = plist.parse(readIosFile('Kilopost/PrivacyInfo.xcprivacy'));

      expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      });
    },
  );
});

describe('Xcode project', () => {
  it('defines every object id that it references', () => {
    expect(new Set(projectText.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(Object.keys(objects)));
  });

  it('references only files that exist or that pod install generates', () => {
    const missingPaths = findObjects('PBXFileReference')
      .filter(file => file.sourceTree === '<group>' && file.lastKnownFileType !== 'text.xcconfig')
      .map(file => `ios/${file.path}`)
      .filter(filePath => !existsSync(filePath));

    expect(missingPaths).toEqual([]);
  });

  it.each([
    ['PBXSourcesBuildPhase', /\.(swift|mm?)$/],
    ['PBXResourcesBuildPhase', /\.(storyboard|strings|xcassets|xcprivacy)$/],
  ])('has in its %s every file that matches %s', (isa, filePattern) => {
    const expectedPaths = appFilePaths.filter(filePath => filePattern.test(filePath));

    const filePaths = listBuildPhaseFiles(isa).map(file => file.path);

    expect(filePaths).toEqual(expect.arrayContaining(expectedPaths));
  });

  it('bundles the map tiles as a folder reference, which keeps their z/x/y paths', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toContainEqual(
      expect.objectContaining({ path: '../map/tiles', lastKnownFileType: 'folder' }),
    );
  });

  it('bases both configurations on the generated xcconfig file', () => {
    const { buildConfigurations } = objects[findObjects('PBXProject')[0].buildConfigurationList];

    const basePaths = buildConfigurations.map(
      id => objects[objects[id].baseConfigurationReference].path,
    );

    expect(basePaths).toEqual(['BuildSettings.xcconfig', 'BuildSettings.xcconfig']);
  });

  it('checks the build settings in a build phase', () => {
    const scripts = findObjects('PBXNativeTarget')[0].buildPhases.map(
      id => objects[id].shellScript,
    );

    expect(scripts).toContainEqual(expect.stringContaining('$SRCROOT/check-build-settings.sh'));
  });

  it.each(appFilePaths.filter(filePath => /\.(appiconset|imageset)$/.test(filePath)))(
    'has every image that %s lists',
    setPath => {
      const { images } = JSON.parse(readIosFile(`${setPath}/Contents.json`));
      const fileNames = images.map((image: { filename: string }) => image.filename);

      expect(readdirSync(`ios/${setPath}`).sort()).toEqual(['Contents.json', ...fileNames].sort());
    },
  );
});
