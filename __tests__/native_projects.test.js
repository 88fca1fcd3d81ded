import fs from 'node:fs';

function findMatches(filePath, pattern) {
  return [...fs.readFileSync(filePath, 'utf8').matchAll(pattern)].map(
    ([, match]) => match,
  );
}

const LANGUAGE_CODES = fs
  .readdirSync('src/i18n/locales')
  .map(fileName => fileName.replace('.json', ''))
  .sort();

test('Android declares every interface language', () => {
  const declaredCodes = findMatches(
    'android/app/src/main/res/xml/locales_config.xml',
    /android:name="(.+?)"/g,
  );

  expect(declaredCodes).toEqual(LANGUAGE_CODES);
});

test('iOS has each permission prompt in every interface language', () => {
  const {strings} = JSON.parse(
    fs.readFileSync('ios/Afterword/InfoPlist.xcstrings', 'utf8'),
  );

  expect(Object.keys(strings.NSCameraUsageDescription.localizations)).toEqual(
    LANGUAGE_CODES,
  );
  expect(
    Object.keys(strings.NSMicrophoneUsageDescription.localizations),
  ).toEqual(LANGUAGE_CODES);
});

test('both fonts that the Xcode project references are installed', () => {
  const fontPaths = findMatches(
    'ios/Afterword.xcodeproj/project.pbxproj',
    /path = "\.\.\/(.+?\.ttf)"/g,
  );

  expect(fontPaths.filter(fs.existsSync)).toHaveLength(2);
});

test('a transfer to a new Android phone leaves out the file of the Keychain library', () => {
  const [storeName] = findMatches(
    'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/PrefsStorageBase.kt',
    /KEYCHAIN_DATA = "(.+?)"/g,
  );

  const excludedPaths = findMatches(
    'android/app/src/main/res/xml/data_extraction_rules.xml',
    /<exclude domain="file" path="(.+?)"/g,
  );

  expect(excludedPaths).toEqual([`datastore/${storeName}.preferences_pb`]);
});

test('the Xcode project compiles the scene delegate that Info.plist names', () => {
  const [className] = findMatches(
    'ios/Afterword/Info.plist',
    /UISceneDelegateClassName<\/key>\s*<string>.+\.(\w+)</g,
  );

  const sourceNames = findMatches(
    'ios/Afterword.xcodeproj/project.pbxproj',
    /(\w+)\.swift in Sources \*\/,/g,
  );

  expect(sourceNames).toContain(className);
});
