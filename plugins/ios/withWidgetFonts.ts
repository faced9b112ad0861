import { withDangerousMod, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { addXcodeGroup } from './addXcodeGroup';
import { editWidgetTargetFile, WIDGET_TARGET_NAME } from './widgetTarget';
import { SCRIPTS } from '../../src/i18n/languages';

/** Referenced and not copied, because EAS runs prebuild before `npm run generate`. */
const FONT_DIRECTORY = '../assets/generated/fonts';
const FONT_FILES = SCRIPTS.map((script) => `serif-${script}.ttf`);

function declareFonts(infoPlist: string): string {
  if (infoPlist.includes('UIAppFonts')) return infoPlist;
  const fonts = FONT_FILES.map((file) => `<string>${file}</string>`).join('');
  return infoPlist.replace('<dict>', `<dict>\n\t<key>UIAppFonts</key>\n\t<array>${fonts}</array>`);
}

/** Embeds the serif subsets in the widget extension, because iOS has no Chinese serif font. */
export const withWidgetFonts: ConfigPlugin = (config) => {
  const configWithInfoPlist = withDangerousMod(config, [
    'ios',
    (mod) => {
      editWidgetTargetFile(mod.modRequest.platformProjectRoot, 'Info.plist', declareFonts);
      return mod;
    },
  ]);
  return withXcodeProject(configWithInfoPlist, (mod) => {
    const files = FONT_FILES.map((file) => ({ file, targetNames: [WIDGET_TARGET_NAME] }));
    addXcodeGroup(mod.modResults, FONT_DIRECTORY, files);
    return mod;
  });
};
