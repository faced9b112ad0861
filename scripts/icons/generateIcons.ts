import { Resvg } from '@resvg/resvg-js';

import { APP_ICONS, type AppIconName } from '@/platform/SystemServices';
import { WIDGET_NAMES } from '@/platform/widgetTypes';

import { createActionDrawables } from './actionDrawables';
import { APP_ICON_DESIGNS } from './appIconDesigns';
import { CANVAS_SIZE, drawBackground, drawSerifCharacter, scaleAboutCenter } from './shapes';
import { drawWidgetPreview } from './widgetPreviews';
import {
  getIconFile,
  getWidgetPreviewFile,
  ICON_BACKGROUND_COLORS,
  NOTIFICATION_ICON_FILE,
  SPLASH_IMAGE_FILE,
} from '../../plugins/iconAssets';
import { writeFiles } from '../../plugins/writeFiles';

const DRAWABLE_DIRECTORY = 'modules/xingyuan-system/android/src/main/res/drawable';
/** Keeps each artwork inside the circular safe zone of an adaptive icon: 66 dp of 108 dp. */
const ADAPTIVE_SCALE = 0.58;
const WHITE_PALETTE = { character: '#FFFFFF', ornament: '#FFFFFF' };

function writePng(
  file: string,
  markup: string,
  pixelHeight = CANVAS_SIZE,
  canvasWidth = CANVAS_SIZE,
): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvasWidth} ${CANVAS_SIZE}">${markup}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'height', value: pixelHeight },
    font: { loadSystemFonts: false },
  });
  writeFiles('.', { [file]: renderer.render().asPng() });
}

function writeAppIcon(name: AppIconName): void {
  const { light, dark, drawArtwork } = APP_ICON_DESIGNS[name];
  const lightIcon = drawBackground(ICON_BACKGROUND_COLORS[name]) + drawArtwork(light);
  const whiteArtwork = drawArtwork(WHITE_PALETTE);
  writePng(getIconFile(name, 'light'), lightIcon);
  writePng(getIconFile(name, 'preview'), lightIcon, 312);
  // iOS draws its own background behind a dark icon.
  writePng(getIconFile(name, 'dark'), drawArtwork(dark));
  writePng(getIconFile(name, 'tinted'), drawBackground('#000000') + whiteArtwork);
  writePng(getIconFile(name, 'foreground'), scaleAboutCenter(drawArtwork(light), ADAPTIVE_SCALE));
  writePng(getIconFile(name, 'monochrome'), scaleAboutCenter(whiteArtwork, ADAPTIVE_SCALE));
}

APP_ICONS.forEach(writeAppIcon);

const { Seal: seal } = APP_ICON_DESIGNS;
const sealMarkup = drawBackground(ICON_BACKGROUND_COLORS.Seal, 230) + seal.drawArtwork(seal.light);
writePng(SPLASH_IMAGE_FILE, sealMarkup);
writePng(NOTIFICATION_ICON_FILE, drawSerifCharacter('姓', 880, '#FFFFFF'), 96);

for (const name of WIDGET_NAMES) {
  const { markup, width } = drawWidgetPreview(name);
  writePng(getWidgetPreviewFile(name), markup, 320, width);
}

for (const [name, xml] of createActionDrawables()) {
  writeFiles(DRAWABLE_DIRECTORY, { [`${name}.xml`]: xml });
}
