// The native projects repeat the theme's fonts and two of its colours.
import { readFileSync } from 'node:fs';
import { colors, fonts } from '../../src/constants/theme';
import {
  findElements,
  listFiles,
  readBuildPhasePaths,
  readPlist,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const FONT_DIRECTORY = 'src/assets/fonts';
const POSTSCRIPT_NAME_ID = 6;
const WINDOWS_PLATFORM_ID = 3;

/** Reads the OpenType `name` table, whose 12-byte records follow a 6-byte header. */
function readPostScriptName(path: string): string | undefined {
  const font = readFileSync(resolvePath(path));
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  const strings = table.subarray(table.readUInt16BE(4));
  for (let recordIndex = 0; recordIndex < table.readUInt16BE(2); recordIndex++) {
    const [platformId, , , nameId, length, offset] = [0, 1, 2, 3, 4, 5].map(fieldIndex =>
      table.readUInt16BE(6 + 12 * recordIndex + 2 * fieldIndex),
    );
    if (platformId === WINDOWS_PLATFORM_ID && nameId === POSTSCRIPT_NAME_ID) {
      return strings
        .subarray(offset, offset + length)
        .swap16()
        .toString('utf16le');
    }
  }
  return undefined;
}

function formatHexColor(channels: number[]): string {
  const digits = channels.map(channel => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

describe('fonts', () => {
  const fileNames = Object.values(fonts)
    .map(name => `${name}.ttf`)
    .sort();

  test.each(Object.values(fonts))('%s is both a file name and its PostScript name', name => {
    expect(readPostScriptName(`${FONT_DIRECTORY}/${name}.ttf`)).toBe(name);
  });

  test("the directory that Android bundles holds exactly the theme's", () => {
    expect(listFiles(FONT_DIRECTORY)).toEqual(fileNames);
  });

  test("Xcode bundles exactly the theme's", () => {
    const paths = readBuildPhasePaths('PBXResourcesBuildPhase');
    expect(paths.filter(path => path.endsWith('.ttf')).sort()).toEqual(fileNames);
  });

  test("Info.plist registers exactly the theme's", () => {
    const { UIAppFonts } = readPlist('ios/Throwlight/Info.plist');
    expect((UIAppFonts as string[]).sort()).toEqual(fileNames);
  });
});

describe('colours', () => {
  test("Android's are the theme's", () => {
    const { children } = readXml('android/app/src/main/res/values/colors.xml');
    const entries = children.map(({ attributes, text }) => [attributes.name, text]);
    expect(Object.fromEntries(entries)).toEqual({
      background: colors.background,
      accent: colors.accent,
    });
  });

  test.each([
    ['Background', colors.background],
    ['AccentColor', colors.accent],
  ])('the iOS colour %s is %s', (name, expectedColor) => {
    const colorSet = JSON.parse(
      readText(`ios/Throwlight/Images.xcassets/${name}.colorset/Contents.json`),
    );
    const { red, green, blue } = colorSet.colors[0].color.components;
    expect(formatHexColor([red, green, blue].map(Number))).toBe(expectedColor);
  });

  test("the iOS launch screen has the theme's background", () => {
    const [color] = findElements(readXml('ios/Throwlight/LaunchScreen.storyboard'), 'color');
    const channels = ['red', 'green', 'blue'].map(name => 255 * Number(color.attributes[name]));
    expect(formatHexColor(channels)).toBe(colors.background);
  });
});
