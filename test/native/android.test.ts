import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  findElements,
  listFiles,
  readPngHeader,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const MAIN_MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const INTERNET = 'android.permission.INTERNET';
const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const xmlPaths = listFiles(SOURCE_DIRECTORY)
  .filter(path => path.endsWith('.xml'))
  .map(path => `${SOURCE_DIRECTORY}/${path}`);

function readPermissions(manifestPath: string): Record<string, string>[] {
  return findElements(readXml(manifestPath), 'uses-permission').map(({ attributes }) => attributes);
}

/** Returns each resource of the app in the form `@type/name`. */
function listResources(): string[] {
  return listFiles(RESOURCE_DIRECTORY).flatMap(path => {
    const [, type, fileName] = path.match(/^([a-z]+)[\w-]*.(\w+)\./)!;
    if (type !== 'values') {
      return [`@${type}/${fileName}`];
    }
    const { children } = readXml(`${RESOURCE_DIRECTORY}/${path}`);
    return children.map(({ name, attributes }) => `@${name}/${attributes.name}`);
  });
}

test.each(xmlPaths)('%s is well-formed', path => {
  expect(() => readXml(path)).not.toThrow();
});

test("the referenced resources are exactly the app's resources", () => {
  const references = xmlPaths.flatMap(path => readText(path).match(/@[a-z]+\/\w+/g) ?? []);
  // AppCompat provides the resources whose names start with abc_.
  const ownReferences = references.filter(reference => !reference.includes('/abc_'));
  expect(new Set(ownReferences)).toEqual(new Set(listResources()));
});

test.each([
  ['mipmap', 'ic_launcher', 48],
  ['mipmap', 'ic_launcher_round', 48],
  ['mipmap', 'ic_launcher_background', 108],
  ['mipmap', 'ic_launcher_foreground', 108],
  ['mipmap', 'ic_launcher_monochrome', 108],
  ['drawable', 'launch_logo', 288],
])('%s/%s measures %d dp at every density', (type, name, size) => {
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    const header = readPngHeader(`${RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`);
    expect(header).toMatchObject({ width: size * scale, height: size * scale });
  }
});

describe('permissions', () => {
  test('the app and its libraries declare only VIBRATE, for haptics', () => {
    const libraryManifestPaths = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(resolvePath(path)));
    expect([MAIN_MANIFEST_PATH, ...libraryManifestPaths].flatMap(readPermissions)).toEqual([
      { 'android:name': 'android.permission.VIBRATE' },
    ]);
  });

  test('the release manifest removes INTERNET', () => {
    expect(readPermissions(`${SOURCE_DIRECTORY}/release/AndroidManifest.xml`)).toEqual([
      { 'android:name': INTERNET, 'tools:node': 'remove' },
    ]);
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', buildType => {
    expect(readPermissions(`${SOURCE_DIRECTORY}/${buildType}/AndroidManifest.xml`)).toEqual([
      { 'android:name': INTERNET },
    ]);
  });
});

describe('the application element', () => {
  const [{ attributes }] = findElements(readXml(MAIN_MANIFEST_PATH), 'application');

  test('disables cloud backups', () => {
    expect(attributes['android:allowBackup']).toBe('false');
  });

  test('disables mirroring in right-to-left locales', () => {
    expect(attributes['android:supportsRtl']).toBe('false');
  });
});

// React Native reads the keyboard from WindowInsetsCompat, which needs adjustResize below API 30.
test('the activity resizes for the keyboard', () => {
  const [{ attributes }] = findElements(readXml(MAIN_MANIFEST_PATH), 'activity');
  expect(attributes['android:windowSoftInputMode']).toBe('adjustResize');
});

test('the only signing configuration that the build names is the release one', () => {
  const references = readText('android/app/build.gradle').match(/signingConfigs\.\w+/g);
  expect(references).toEqual(['signingConfigs.release']);
});

test("the SDK, NDK and Kotlin versions are React Native's", () => {
  const versionCatalog = readText('node_modules/react-native/gradle/libs.versions.toml');
  const getVersion = (key: string) => versionCatalog.match(`\n${key} = "(.+)"`)![1];
  const assignments = readText('android/build.gradle').matchAll(/(\w+)Version = "?([\d.]+)/g);
  expect(Object.fromEntries([...assignments].map(([, key, value]) => [key, value]))).toEqual({
    buildTools: getVersion('buildTools'),
    minSdk: getVersion('minSdk'),
    compileSdk: getVersion('compileSdk'),
    targetSdk: getVersion('targetSdk'),
    ndk: getVersion('ndkVersion'),
    kotlin: getVersion('kotlin'),
  });
});
