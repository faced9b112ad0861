import type { Script } from '@/i18n/languages';

import { WIDGET_FONT_NAMES } from '../../widgetTypes';

export type LayoutProps<Content> = Content & { fontName: string };

/** A serialised layout cannot import `WIDGET_FONT_NAMES`, so it receives its font as a prop. */
export function createLayoutProps<Content extends { script: Script }>(
  content: Content,
): LayoutProps<Content> {
  return { ...content, fontName: WIDGET_FONT_NAMES[content.script] };
}
