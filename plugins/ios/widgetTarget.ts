import fs from 'node:fs';
import path from 'node:path';

/** The name that expo-widgets gives the extension's target and directory. */
export const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

export function editWidgetTargetFile(
  iosDirectory: string,
  fileName: string,
  editText: (text: string) => string,
): void {
  const file = path.join(iosDirectory, WIDGET_TARGET_NAME, fileName);
  fs.writeFileSync(file, editText(fs.readFileSync(file, 'utf8')));
}
