import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import { test } from 'node:test';

import { UI_LANGUAGES } from '@/i18n/languages';
import { ALTERNATE_APP_ICONS } from '@/platform/SystemServices';
import { WIDGET_NAMES } from '@/platform/widgetTypes';
import { SYSTEM_ACTIONS } from '@/routes/systemActions';

import { listMatches } from './listMatches';
import { dependencies } from '../../package.json';

const MODULE_DIRECTORY = 'modules/xingyuan-system/android/src/main';

const manifest = readFile('AndroidManifest.xml');
const shortcuts = readFile('res/xml/shortcuts.xml');

function readFile(file: string): string {
  return fs.readFileSync(`android/app/src/main/${file}`, 'utf8');
}

/** Merges the app's manifest with those of its npm dependencies. Gradle adds those of Maven's. */
function listPermissions(): string[] {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .map((file) => fs.readFileSync(file, 'utf8'));
  const removedNames = listMatches(manifest, /permission\.(\w+)" tools:node="remove"/g);
  const names = listMatches(
    manifest + libraryManifests.join(''),
    /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
  );
  return [...new Set(names)].filter((name) => !removedNames.includes(name)).sort();
}

test('the app has no microphone, photo-read, overlay or push permission', () => {
  assert.deepEqual(listPermissions(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

for (const iconSuffix of ['', ...ALTERNATE_APP_ICONS]) {
  const activityName = `MainActivity${iconSuffix}`;
  const [element = ''] = listMatches(
    manifest,
    new RegExp(`android:name="\\.${activityName}"(.*?)</activity`, 'gs'),
  );

  test(`${activityName} opens deep links`, () => {
    assert.match(element, /android:scheme="xingyuan"/);
  });

  test(`${activityName} declares the shortcuts`, () => {
    assert.match(element, /android:resource="@xml\/shortcuts"/);
  });
}

test('each widget has a receiver', () => {
  assert.deepEqual(
    listMatches(manifest, /<receiver android:name="\.widget\.(\w+)"/g),
    WIDGET_NAMES,
  );
});

test('each action has a tile service that only the system can bind', () => {
  const classNames = listMatches(readFile('java/app/xingyuan/TileServices.kt'), /class (\w+)/g);
  assert.equal(classNames.length, SYSTEM_ACTIONS.length);
  assert.deepEqual(
    listMatches(manifest, /<service android:name="\.(\w+)".*BIND_QUICK_SETTINGS_TILE/g),
    classNames,
  );
});

test('each action is in the inventory of App Actions', () => {
  assert.deepEqual(
    listMatches(shortcuts, /shortcutId="(\w+)"/g),
    SYSTEM_ACTIONS.map(({ name }) => name),
  );
});

test('each tile and shortcut has a drawable', () => {
  const names = listMatches(manifest + shortcuts, /@drawable\/((?:tile|shortcut)_\w+)/g);
  assert.deepEqual(
    names.filter((name) => !fs.existsSync(`${MODULE_DIRECTORY}/res/drawable/${name}.xml`)),
    [],
  );
});

for (const directory of [
  'values',
  ...UI_LANGUAGES.map((language) => `values-b+${language.replace('-', '+')}`),
]) {
  test(`${directory} defines each referenced string`, () => {
    const definedNames = listMatches(readFile(`res/${directory}/strings.xml`), /name="(\w+)"/g);
    assert.deepEqual(
      listMatches(manifest + shortcuts, /@string\/(\w+)/g).filter(
        (name) => !definedNames.includes(name),
      ),
      [],
    );
  });
}

test('playback is the only foreground service', () => {
  assert.deepEqual(listMatches(manifest, /foregroundServiceType="(\w+)"/g), ['mediaPlayback']);
});

const linkedPackageNames = listMatches(
  execSync('npx expo-modules-autolinking resolve --platform android --json', { encoding: 'utf8' }),
  /"packageName":"(.*?)"/g,
);

test('the local module is linked', () => {
  assert(linkedPackageNames.includes('xingyuan-system'));
});

// Its WorkManager version has classes that are also in that of react-native-android-widget, which
// fails Gradle's checkDuplicateClasses (Expo issue 49890). package.json excludes it.
test('expo-widgets is not linked', () => {
  assert(!linkedPackageNames.includes('expo-widgets'));
});

test('AsyncStorage can hold 64 MB', () => {
  assert.match(
    fs.readFileSync('android/gradle.properties', 'utf8'),
    /^AsyncStorage_db_size_in_MB=64$/m,
  );
});
