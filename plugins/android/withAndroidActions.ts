import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { SYSTEM_ACTIONS } from '../../src/routes/systemActions';
import { createTypeName } from '../createTypeName';
import { createAndroidStrings, getActionStringKey } from '../nativeStrings';
import { writeFiles } from '../writeFiles';
import { createShortcutsXml, createTileServicesSource } from './androidSources';

interface ManifestElement {
  $: { 'android:name'?: string };
  'meta-data'?: ManifestElement[];
}

/** Replaces the element of the same name, so that a second prebuild adds no duplicate. */
function upsertElement<Element extends ManifestElement>(
  elements: Element[] = [],
  element: Element,
): Element[] {
  return [...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']), element];
}

const withActionFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const packageName = AndroidConfig.Package.getPackage(mod)!;
      writeFiles(path.join(mod.modRequest.platformProjectRoot, 'app/src/main'), {
        [`java/${packageName.replaceAll('.', '/')}/TileServices.kt`]:
          createTileServicesSource(packageName),
        'res/xml/shortcuts.xml': createShortcutsXml(packageName),
      });
      return mod;
    },
  ]);

const withTileServices: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { name } of SYSTEM_ACTIONS) {
      const attributes = {
        'android:name': `.${createTypeName(name, 'TileService')}`,
        'android:exported': 'true',
        'android:icon': `@drawable/tile_${name}`,
        'android:label': `@string/${getActionStringKey(name)}`,
        'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
      } as const;
      const action = { $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } };
      application.service = upsertElement(application.service, {
        $: attributes,
        'intent-filter': [{ action: [action] }],
      });
    }
    return mod;
  });

/** Each alternate icon is an activity alias, which does not inherit the activity's meta-data. */
const withShortcutMetaData: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const aliases = getMainApplicationOrThrow(mod.modResults)['activity-alias'] ?? [];
    const launchers = [getMainActivityOrThrow(mod.modResults), ...aliases] as ManifestElement[];
    const metaData = {
      $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
    };
    for (const launcher of launchers)
      launcher['meta-data'] = upsertElement(launcher['meta-data'], metaData);
    return mod;
  });

/** `locales` writes only translations, and Android also requires a default for each string. */
const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(createAndroidStrings('en')).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** Adds the tiles, the launcher shortcuts and App Actions. It must run after the icon aliases exist. */
export const withAndroidActions: ConfigPlugin = (config) =>
  withPlugins(config, [
    withActionFiles,
    withTileServices,
    withShortcutMetaData,
    withDefaultStrings,
  ]);
