import type { LockScreenMetadata } from '@/platform/SpeechServices';
import type { ContentLanguage } from '@/user-data/readingPreferences';

export interface SpeechStep {
  kind: 'speech';
  /** At most one line or sentence, because a paused step restarts from its beginning. */
  text: string;
  language: ContentLanguage;
}

interface SilenceStep {
  kind: 'silence';
  /** The duration at a rate of 1. */
  durationMs: number;
}

export type PlaybackStep = SpeechStep | SilenceStep;

interface LinePosition {
  kind: 'line';
  lineNumber: number;
}

export interface ParagraphPosition {
  kind: 'paragraph';
  surnameId: number;
  /** The simplified Chinese text of the paragraph, which identifies it within its entry. */
  key: string;
  index: number;
  count: number;
  createItemAt: (index: number) => PlaybackItem;
}

/** One highlighted unit of playback: a line of the classic, or a paragraph in one language. */
export interface PlaybackItem {
  /** Identifies the screen that started playback. */
  ownerId: string;
  position: LinePosition | ParagraphPosition;
  metadata: LockScreenMetadata;
  language: ContentLanguage;
  steps: readonly PlaybackStep[];
  /**
   * Applies when `language` has no voice: silence replaces each speech step, or the item is skipped
   * provided that `otherLanguage` has a voice. Without a fallback, playback ends.
   */
  fallback?: SilenceStep | { kind: 'skip'; otherLanguage: ContentLanguage };
  /** Called when the last step ends. `null` ends playback. */
  loadNextItem: () => PlaybackItem | null | Promise<PlaybackItem | null>;
  /** Handles Play on the lock screen and the end of an interruption. By default playback resumes. */
  onRemotePlay?: () => void;
}

export interface PlaybackError {
  ownerId: string;
  kind: 'noVoice' | 'failed';
  language: ContentLanguage;
}

export interface PlaybackState {
  /** `null` when playback has ended or not begun. */
  item: PlaybackItem | null;
  stepIndex: number;
  isPlaying: boolean;
  error: PlaybackError | null;
}

export interface SpeechSettings {
  rate: number;
  voiceIds: Record<ContentLanguage, string | null>;
}
