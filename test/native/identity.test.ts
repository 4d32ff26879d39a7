// The name, id and version are written in several files, which must agree.
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { readPlist, readTargetSettings, readText, readXml } from './projectFiles';

function readGradleValue(key: string): string {
  return readText('android/app/build.gradle').match(`${key} "?([\\w.]+)`)![1];
}

function readXcodeValues(key: string): string[] {
  return [...new Set(readTargetSettings().map(settings => String(settings[key])))];
}

test("both platforms have package.json's version", () => {
  expect([readGradleValue('versionName'), ...readXcodeValues('MARKETING_VERSION')]).toEqual([
    version,
    version,
  ]);
});

test('both platforms have the same build number', () => {
  expect(readXcodeValues('CURRENT_PROJECT_VERSION')).toEqual([readGradleValue('versionCode')]);
});

test('both platforms have the released application id', () => {
  const ids = [readGradleValue('applicationId'), ...readXcodeValues('PRODUCT_BUNDLE_IDENTIFIER')];
  expect(ids).toEqual(['app.throwlight', 'app.throwlight']);
});

test("both platforms show app.json's display name", () => {
  const [appName] = readXml('android/app/src/main/res/values/strings.xml').children;
  const { CFBundleDisplayName } = readPlist('ios/Throwlight/Info.plist');
  expect([appName.text, CFBundleDisplayName]).toEqual([displayName, displayName]);
});

test.each([
  ['android/app/src/main/java/app/throwlight/MainActivity.kt', 'getMainComponentName(): String ='],
  ['ios/Throwlight/SceneDelegate.swift', 'withModuleName:'],
])('%s starts the component that index.js registers', (path, prefix) => {
  expect(readText(path)).toContain(`${prefix} "${componentName}"`);
});
