import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { SCRIPTS, UI_LANGUAGES } from '@/i18n/languages';
import { ALTERNATE_APP_ICONS } from '@/platform/SystemServices';
import { WIDGET_FONT_NAMES, WIDGET_NAMES } from '@/platform/widgetTypes';
import { SYSTEM_ACTIONS } from '@/routes/systemActions';

import { listMatches } from './listMatches';
import { WIDGET_TARGET_NAME } from '../../plugins/ios/widgetTarget';
import { readFont } from '../assets/fontFiles';

const APP_TARGET_NAME = 'Xingyuan';
const MAX_APP_SHORTCUT_COUNT = 10;

const project = IOSConfig.XcodeUtils.getPbxproj('.');
const infoPlist = plist.parse(readFile(`${APP_TARGET_NAME}/Info.plist`));

function readFile(file: string): string {
  return fs.readFileSync(`ios/${file}`, 'utf8');
}

function searchFile(file: string, pattern: RegExp): string[] {
  return listMatches(readFile(file), pattern);
}

function listBuildFiles(targetName: string, phaseName: 'Sources' | 'Resources'): string[] {
  const [targetId] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const { files } = project.buildPhaseObject(`PBX${phaseName}BuildPhase`, phaseName, targetId);
  return files.map(({ comment }: { comment: string }) => comment.split(' in ')[0]).sort();
}

test('the app compiles the intent and the App Shortcuts', () => {
  const expectedFiles = ['ActionShortcuts.swift', 'AppDelegate.swift', 'OpenActionIntent.swift'];
  assert.deepEqual(listBuildFiles(APP_TARGET_NAME, 'Sources'), expectedFiles);
});

test('the extension compiles the widgets, the controls and the intent', () => {
  const expectedNames = [...WIDGET_NAMES, 'ActionControls', 'OpenActionIntent', 'index'];
  assert.deepEqual(
    listBuildFiles(WIDGET_TARGET_NAME, 'Sources'),
    expectedNames.map((name) => `${name}.swift`).sort(),
  );
});

test('the widget bundle has the widgets, the Live Activity and the controls', () => {
  assert.deepEqual(searchFile(`${WIDGET_TARGET_NAME}/index.swift`, /(\w+)\(\)/g), [
    ...WIDGET_NAMES,
    'WidgetLiveActivity',
    'ActionControls',
  ]);
});

for (const fileName of ['ActionControls.swift', 'ActionShortcuts.swift']) {
  test(`${fileName} has each action`, () => {
    assert.deepEqual(
      searchFile(`SystemActions/${fileName}`, /target: \.(\w+)/g),
      SYSTEM_ACTIONS.map(({ name }) => name),
    );
  });
}

test('the number of App Shortcuts is within the limit of iOS', () => {
  assert(SYSTEM_ACTIONS.length <= MAX_APP_SHORTCUT_COUNT);
});

test('the subscriber observes the notification that the intent posts', () => {
  const pattern = /Notification\.Name\("(\w+)"\)/g;
  assert.deepEqual(
    searchFile('SystemActions/OpenActionIntent.swift', pattern),
    searchFile('../modules/xingyuan-system/ios/SystemLinkSubscriber.swift', pattern),
  );
});

for (const language of UI_LANGUAGES) {
  test(`each Siri phrase has a ${language} translation that names the app`, () => {
    const phrases = searchFile(
      'SystemActions/ActionShortcuts.swift',
      /"([^"]*)\\\(\.applicationName\)"/g,
    );
    const translatedPhrases = searchFile(
      `SystemActions/${language}.lproj/AppShortcuts.strings`,
      /^"(.*)\$\{applicationName\}" = ".*\$\{applicationName\}.*";$/gm,
    );
    assert.equal(phrases.length, 2 * SYSTEM_ACTIONS.length);
    assert.deepEqual(translatedPhrases, phrases);
  });
}

test('the app name is localised', () => {
  const names = UI_LANGUAGES.flatMap((language) =>
    searchFile(
      `${APP_TARGET_NAME}/Supporting/${language}.lproj/InfoPlist.strings`,
      /CFBundleDisplayName = "(.*)"/g,
    ),
  );
  assert.deepEqual(names, ['姓苑', '姓苑', 'Xingyuan']);
});

test('the extension bundles its strings and the fonts that it declares', () => {
  const { UIAppFonts } = plist.parse(readFile(`${WIDGET_TARGET_NAME}/Info.plist`));
  assert.deepEqual(listBuildFiles(WIDGET_TARGET_NAME, 'Resources'), [
    'Localizable.strings',
    ...UIAppFonts,
  ]);
});

for (const script of SCRIPTS) {
  test(`the ${script} font has the name that the layouts request`, () => {
    const font = readFont(`assets/generated/fonts/serif-${script}.ttf`);
    assert.equal(font.postscriptName, WIDGET_FONT_NAMES[script]);
  });
}

for (const targetName of [APP_TARGET_NAME, WIDGET_TARGET_NAME]) {
  test(`the app group is the only entitlement of ${targetName}`, () => {
    const entitlements = plist.parse(readFile(`${targetName}/${targetName}.entitlements`));
    assert.deepEqual(
      { ...entitlements },
      { 'com.apple.security.application-groups': ['group.app.xingyuan'] },
    );
  });
}

test('adding to Photos is the only permission', () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSPhotoLibraryAddUsageDescription'],
  );
});

test('the app bundles its privacy manifest', () => {
  assert(listBuildFiles(APP_TARGET_NAME, 'Resources').includes('PrivacyInfo.xcprivacy'));
});

test('audio is the only background mode', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
});

test('the app registers its URL scheme', () => {
  assert(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('xingyuan'));
});

test('the app has four launcher shortcuts', () => {
  assert.equal(infoPlist.UIApplicationShortcutItems.length, 4);
});

test('the app uses the scene life cycle', () => {
  assert(infoPlist.UIApplicationSceneManifest);
});

test('the app supports Live Activities', () => {
  assert.equal(infoPlist.NSSupportsLiveActivities, true);
});

test('user data is part of device backups', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});

test('an iPad supports each orientation', () => {
  assert.equal(infoPlist['UISupportedInterfaceOrientations~ipad'].length, 4);
});

test('the app compiles each alternate icon', () => {
  const iconNames = project.getBuildProperty('ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES');
  assert.deepEqual(iconNames, ALTERNATE_APP_ICONS);
});
