import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  findElements,
  listFiles,
  readBuildPhasePaths,
  readPlist,
  readPngHeader,
  readTargetSettings,
  readText,
  readXcodeObjects,
  readXml,
  resolvePath,
} from './projectFiles';

const ASSET_DIRECTORY = 'ios/Throwlight/Images.xcassets';

const objectsById = readXcodeObjects();
const infoPlist = readPlist('ios/Throwlight/Info.plist');

describe('the Xcode project', () => {
  test('defines every object that it or its scheme references', () => {
    const scheme = readText('ios/Throwlight.xcodeproj/xcshareddata/xcschemes/Throwlight.xcscheme');
    const referencedIds = (JSON.stringify(objectsById) + scheme).match(/\b[0-9A-F]{24}\b/g);
    expect(new Set(referencedIds)).toEqual(new Set(Object.keys(objectsById)));
  });

  test('references only existing files, apart from those that CocoaPods generates', () => {
    const paths = Object.values(objectsById)
      .filter(({ isa, path }) => isa === 'PBXGroup' && path !== 'Pods')
      .flatMap(group =>
        group
          .children!.map(id => objectsById[id])
          .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '<group>')
          .map(({ path }) => join('ios', group.path ?? '', path!)),
      );
    expect(paths).toContain(join('ios', 'Throwlight/Info.plist'));
    expect(paths.filter(path => !existsSync(resolvePath(path)))).toEqual([]);
  });

  test.each(['PrivacyInfo.xcprivacy', 'LaunchScreen.storyboard', 'Images.xcassets'])(
    'bundles %s',
    name => {
      expect(readBuildPhasePaths('PBXResourcesBuildPhase')).toContain(`Throwlight/${name}`);
    },
  );

  test('takes the team from the environment', () => {
    const expectedSettings = { DEVELOPMENT_TEAM: '$(THROWLIGHT_APPLE_TEAM_ID)' };
    expect(readTargetSettings()).toMatchObject([expectedSettings, expectedSettings]);
  });
});

describe('the asset catalog', () => {
  const assetPaths = listFiles(ASSET_DIRECTORY);

  test('lists exactly the image files that it holds', () => {
    const listedPaths = assetPaths
      .filter(path => path.endsWith('Contents.json'))
      .flatMap(path => {
        const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
          readText(`${ASSET_DIRECTORY}/${path}`),
        );
        return images.flatMap(({ filename }) => (filename ? [join(dirname(path), filename)] : []));
      });
    expect(listedPaths.sort()).toEqual(assetPaths.filter(path => path.endsWith('.png')));
  });

  test('has every asset that the launch screen and the scene delegate name', () => {
    const storyboard = readXml('ios/Throwlight/LaunchScreen.storyboard');
    const swiftMatches = readText('ios/Throwlight/SceneDelegate.swift').matchAll(/named: "(\w+)"/g);
    const usedNames = [
      ...findElements(storyboard, 'imageView').map(({ attributes }) => attributes.image),
      ...[...swiftMatches].map(([, name]) => name),
    ];
    const assetNames = assetPaths.map(path => path.split('.')[0]);
    expect(assetNames).toEqual(expect.arrayContaining(usedNames));
  });

  // The App Store rejects a default icon with an alpha channel.
  test.each([
    ['AppIcon.png', false],
    ['AppIconDark.png', true],
    ['AppIconTinted.png', false],
  ])('%s has 1024 pixels a side, and hasAlpha is %s', (name, hasAlpha) => {
    const header = readPngHeader(`${ASSET_DIRECTORY}/AppIcon.appiconset/${name}`);
    expect(header).toEqual({ width: 1024, height: 1024, hasAlpha });
  });
});

describe('Info.plist', () => {
  test('has only the purpose string that react-native-share requires', () => {
    const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
    expect(keys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  test('has no App Transport Security exception', () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
  });

  test("lets react-native-screens set each screen's status bar", () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test("keeps the system's views dark", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });
});

test("the privacy manifest declares no data collection, and React Native's and SQLite's APIs", () => {
  const reasonByCategory = {
    FileTimestamp: 'C617.1',
    UserDefaults: 'CA92.1',
    SystemBootTime: '35F9.1',
    DiskSpace: 'E174.1',
  };
  const { NSPrivacyAccessedAPITypes: apiTypes, ...otherEntries } = readPlist(
    'ios/Throwlight/PrivacyInfo.xcprivacy',
  );
  expect(otherEntries).toEqual({ NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false });
  // `pod install` rewrites the array in another order.
  expect(new Set(apiTypes as unknown[])).toEqual(
    new Set(
      Object.entries(reasonByCategory).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    ),
  );
});
