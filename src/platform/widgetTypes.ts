import type { Script } from '@/i18n/languages';

/** Each name is also the identifier of a Swift struct and of a Java class. */
export const WIDGET_NAMES = [
  'DailyWidget',
  'MineWidget',
  'TriviaWidget',
  'ProgressWidget',
] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

/** The PostScript names of the serif subsets, which the iOS widget extension embeds. */
export const WIDGET_FONT_NAMES: Record<Script, string> = {
  simplified: 'NotoSerifSC-Regular',
  traditional: 'NotoSerifTC-Regular',
};

export type WidgetColors = Record<
  'background' | 'outline' | 'foreground' | 'muted' | 'accent' | 'glyph',
  string
>;

interface SurfaceContent {
  /** The deep link that a tap opens. */
  url: string;
  title: string;
  script: Script;
  colors: { light: WidgetColors; dark: WidgetColors };
}

/** iOS stores this object in a property list, so no value may be `null` or `undefined`. */
export interface WidgetContent extends SurfaceContent {
  /** The characters to draw large. Without them, `body` is shown at each size. */
  characters: string;
  headline: string;
  caption: string;
  body: string;
  accessibilityLabel: string;
  /** One line, for the Lock Screen. */
  summary: string;
  /** At most three characters, for the circular Lock Screen widget. */
  badge: string;
  /** From 0 to 1. */
  progress?: number;
}

export interface WidgetTimelineEntry {
  /** The time from which `content` is shown. */
  date: Date;
  content: WidgetContent;
}

/** The content of the widgets for one snapshot of the user's data. No function rejects. */
export interface WidgetSource {
  loadContent: (name: WidgetName) => Promise<WidgetContent>;
  /** Returns today's entry, and one for each later midnight at which the content can change. */
  loadTimeline: (name: WidgetName) => Promise<WidgetTimelineEntry[]>;
  /** Returns an SVG document of `characters` in brush strokes, or `null` without stroke data. */
  loadGlyphSvg: (characters: string, color: string) => Promise<string | null>;
}

export interface LiveActivityContent extends SurfaceContent {
  characters: string;
  reading: string;
  position: string;
  shortPosition: string;
  /** Replaces the line when the activity has received no recent update. */
  staleMessage: string;
  /** From 0 to 1. */
  progress: number;
  isPlaying: boolean;
}
