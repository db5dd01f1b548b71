import { readFileSync } from 'node:fs';
import { version } from '../../package.json';
import { colors, fonts } from '../../src/ui/stylesheets/theme';

const GRADLE_FILE = 'android/app/build.gradle';
const XCODE_PROJECT_FILE = 'ios/Moonquill.xcodeproj/project.pbxproj';

const readProjectFile = filePath =>
  readFileSync(require.resolve(`../../${filePath}`), 'utf8');

test.each([GRADLE_FILE, XCODE_PROJECT_FILE, 'ios/Moonquill/Info.plist'])(
  "%s lists exactly the theme's fonts",
  filePath => {
    const fontNames = Array.from(
      readProjectFile(filePath).matchAll(/([A-Za-z]+)_\d{3}(\w+)\.ttf/g),
      ([, family, weight]) => `${family}-${weight}`,
    );
    expect(new Set(fontNames)).toEqual(new Set(Object.values(fonts)));
  },
);

test.each([
  [GRADLE_FILE, /versionName "(.+)"/g],
  [XCODE_PROJECT_FILE, /MARKETING_VERSION = (.+);/g],
])('%s has the version of package.json', (filePath, pattern) => {
  const versions = Array.from(
    readProjectFile(filePath).matchAll(pattern),
    match => match[1],
  );
  expect(new Set(versions)).toEqual(new Set([version]));
});

test("Android's launch screen has the theme's background colour", () => {
  expect(
    readProjectFile('android/app/src/main/res/values/colors.xml'),
  ).toContain(`"background">${colors.backgroundTop}<`);
});

test("iOS's launch screen has the theme's background colour", () => {
  const colorSet = JSON.parse(
    readProjectFile(
      'ios/Moonquill/Images.xcassets/Background.colorset/Contents.json',
    ),
  );
  const { red, green, blue } = colorSet.colors[0].color.components;
  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
    colors.backgroundTop,
  );
});
