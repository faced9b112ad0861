import path from 'node:path';

import {
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { UI_LANGUAGES } from '../../src/i18n/languages';
import { createLink } from '../../src/routes/paths';
import { LAUNCHER_ACTIONS } from '../../src/routes/systemActions';
import { getActionStringKey } from '../nativeStrings';
import { writeFiles } from '../writeFiles';
import { addXcodeGroup } from './addXcodeGroup';
import { createAppShortcutStrings, createLocalizableStrings } from './stringTables';
import {
  addControlsToBundle,
  createAppShortcutsSource,
  createControlsSource,
  createIntentSource,
} from './swiftSources';
import { editWidgetTargetFile, WIDGET_TARGET_NAME } from './widgetTarget';

const GROUP_NAME = 'SystemActions';

const withActionFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const { platformProjectRoot } = mod.modRequest;
      const groupDirectory = path.join(platformProjectRoot, GROUP_NAME);
      writeFiles(groupDirectory, {
        'OpenActionIntent.swift': createIntentSource(),
        'ActionShortcuts.swift': createAppShortcutsSource(),
        'ActionControls.swift': createControlsSource(),
      });
      for (const language of UI_LANGUAGES) {
        writeFiles(path.join(groupDirectory, `${language}.lproj`), {
          'AppShortcuts.strings': createAppShortcutStrings(language),
          'Localizable.strings': createLocalizableStrings(language),
        });
      }
      editWidgetTargetFile(platformProjectRoot, 'index.swift', addControlsToBundle);
      return mod;
    },
  ]);

const withActionGroup: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const appTargetName = mod.modRequest.projectName!;
    addXcodeGroup(mod.modResults, GROUP_NAME, [
      { file: 'OpenActionIntent.swift', targetNames: [appTargetName, WIDGET_TARGET_NAME] },
      { file: 'Localizable.strings', targetNames: [appTargetName, WIDGET_TARGET_NAME] },
      { file: 'ActionShortcuts.swift', targetNames: [appTargetName] },
      { file: 'AppShortcuts.strings', targetNames: [appTargetName] },
      { file: 'ActionControls.swift', targetNames: [WIDGET_TARGET_NAME] },
    ]);
    return mod;
  });

/** `SystemLinkSubscriber` opens the type of a shortcut item as a deep link. */
const withLauncherShortcuts: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationShortcutItems = LAUNCHER_ACTIONS.map(({ name, sfSymbol }) => ({
      UIApplicationShortcutItemType: createLink(name),
      UIApplicationShortcutItemTitle: getActionStringKey(name),
      UIApplicationShortcutItemIconSymbolName: sfSymbol,
    }));
    return mod;
  });

/** Adds the Siri shortcuts, the controls and the launcher shortcuts. It must run after expo-widgets. */
export const withIosActions: ConfigPlugin = (config) =>
  withPlugins(config, [withActionFiles, withActionGroup, withLauncherShortcuts]);
