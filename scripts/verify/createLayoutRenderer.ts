import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import vm from 'node:vm';

import { transformFileSync } from '@babel/core';

const PACKAGE_DIRECTORY = 'node_modules/expo-widgets';

type RenderLayout = (props: object, environment: object) => unknown;

/** Builds the script that the widget extension evaluates before any layout, as Xcode does. */
export function buildWidgetRuntime(): string {
  execFileSync(process.execPath, [`${PACKAGE_DIRECTORY}/scripts/build-bundle.mjs`]);
  return fs.readFileSync(`${PACKAGE_DIRECTORY}/bundle/build/ExpoWidgets.bundle`, 'utf8');
}

/** Returns the string into which the app's Babel config turns the layout `name`. */
function serializeLayout(name: string, isDev: boolean): string {
  const caller = {
    name: 'metro',
    bundler: 'metro',
    platform: 'ios',
    engine: 'hermes',
    isDev,
    supportsReactCompiler: true,
  };
  const result = transformFileSync(`src/platform/device/system/${name}.tsx`, { caller });
  const exports: Record<string, string> = {};
  vm.runInNewContext(result!.code!, { exports, require: () => () => ({}) });
  return exports[name]!;
}

/** Evaluates the layout `name` as the extension does: in a context with only the runtime's globals. */
export function createLayoutRenderer(
  runtimeScript: string,
  name: string,
  isDev: boolean,
): RenderLayout {
  const context = vm.createContext({});
  vm.runInContext(runtimeScript, context);
  context.__expoWidgetLayout = vm.runInContext(`(${serializeLayout(name, isDev)})`, context);
  return context.__expoWidgetRender;
}
