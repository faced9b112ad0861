import { createLink } from '../../src/routes/paths';
import { SYSTEM_ACTIONS } from '../../src/routes/systemActions';
import { createTypeName } from '../createTypeName';
import { getActionStringKey } from '../nativeStrings';

const MODULE_PACKAGE = 'app.xingyuan.system';

/** Android requires one service class for each tile. */
export function createTileServicesSource(packageName: string): string {
  const classes = SYSTEM_ACTIONS.map(
    ({ name }) =>
      `class ${createTypeName(name, 'TileService')} : LinkTileService("${createLink(name)}")\n`,
  );
  return [
    `package ${packageName}\n`,
    `import ${MODULE_PACKAGE}.LinkTileService\n`,
    ...classes,
  ].join('\n');
}

/**
 * The assistant passes the id of the matched shortcut, which is the path of its link, as `feature`.
 * The launcher lists only the shortcuts that have an intent.
 */
export function createShortcutsXml(packageName: string): string {
  const shortcuts = SYSTEM_ACTIONS.map(({ name, isInLauncher }) => {
    const label = `@string/${getActionStringKey(name)}`;
    const icon = ` android:icon="@drawable/shortcut_${name}"`;
    const intent = `
    <intent
      android:action="android.intent.action.VIEW"
      android:data="${createLink(name)}"
      android:targetPackage="${packageName}"
      android:targetClass="${MODULE_PACKAGE}.LinkActivity" />`;
    return `
  <shortcut android:shortcutId="${name}" android:shortcutShortLabel="${label}"${isInLauncher ? icon : ''}>${isInLauncher ? intent : ''}
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="${label}" />
    </capability-binding>
  </shortcut>`;
  });

  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${createLink('{feature}')}" />
      <parameter android:name="feature" android:key="feature" />
    </intent>
  </capability>
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${createLink('search{?q}')}" />
      <parameter android:name="thing.name" android:key="q" />
    </intent>
  </capability>${shortcuts.join('')}
</shortcuts>
`;
}
