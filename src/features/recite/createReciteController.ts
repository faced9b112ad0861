import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechEngine } from '@/speech/createSpeechEngine';
import type { PlaybackItem, PlaybackStep } from '@/speech/playbackTypes';

import {
  getLine,
  getSpokenLine,
  type TextVisibility,
  type VisibilityOptions,
} from './domain/lines';
import {
  getNextCursor,
  isInRange,
  type Cursor,
  type LoopOptions,
  type LoopRange,
} from './domain/sequence';

export const SILENT_LINE_DURATION_MS = 2000;
export const REPEAT_PAUSE_DURATION_MS = 2500;

const SILENT_LINE = { kind: 'silence', durationMs: SILENT_LINE_DURATION_MS } as const;
const REPEAT_PAUSE = { kind: 'silence', durationMs: REPEAT_PAUSE_DURATION_MS } as const;

interface StepOptions {
  isMuted: boolean;
  hasRepeatPause: boolean;
}

interface ReciteState extends Cursor, LoopOptions, StepOptions, VisibilityOptions {
  /** True from the end of the text or of the range loop until the next seek. */
  hasFinished: boolean;
  /** Increases with each seek, which distinguishes it from the advance of playback. */
  seekCount: number;
}

export interface ReciteController {
  ownerId: string;
  store: StoreApi<ReciteState>;
  /** Makes the store follow the engine. Returns the unsubscribe function. */
  subscribeToEngine: () => () => void;
  startPlayback: () => void;
  playFromLine: (lineNumber: number) => void;
  /** Never starts playback. A line outside the range ends the range loop. */
  seekToLine: (lineNumber: number) => void;
  toggleLineLoop: () => void;
  setRange: (range: LoopRange | null) => void;
  setStepOptions: (options: Partial<StepOptions>) => void;
  /** Also hides the revealed lines again. */
  setVisibility: (visibility: TextVisibility) => void;
  revealLine: (lineNumber: number) => void;
}

interface ReciteDependencies {
  engine: SpeechEngine;
  i18n: I18n;
  ownerId: string;
}

export function createReciteController(
  { engine, i18n, ownerId }: ReciteDependencies,
  initialLineNumber: number,
): ReciteController {
  const store = createStore<ReciteState>(() => ({
    lineNumber: initialLineNumber,
    iteration: 1,
    hasFinished: false,
    seekCount: 0,
    isLineLooping: false,
    range: null,
    isMuted: false,
    hasRepeatPause: false,
    visibility: 'all',
    revealedLineNumbers: [],
  }));
  const { getState, setState } = store;
  const isOwner = (): boolean => engine.store.getState().item?.ownerId === ownerId;

  function createItem({ lineNumber, iteration }: Cursor): PlaybackItem {
    const { isMuted, hasRepeatPause } = getState();
    const lineStep: PlaybackStep = isMuted
      ? SILENT_LINE
      : { kind: 'speech', language: 'zh', text: getSpokenLine(getLine(lineNumber)) };
    return {
      ownerId,
      position: { kind: 'line', lineNumber, iteration },
      metadata: {
        title: i18n.t('recite:line', { lineNumber }),
        subtitle: i18n.t('recite:classicTitle'),
      },
      language: 'zh',
      steps: hasRepeatPause ? [lineStep, REPEAT_PAUSE] : [lineStep],
      fallback: SILENT_LINE,
      loadNextItem: () => {
        const nextCursor = getNextCursor({ lineNumber, iteration }, getState());
        if (!nextCursor) setState({ hasFinished: true });
        else if (nextCursor.iteration > iteration) setState({ revealedLineNumbers: [] });
        return nextCursor && createItem(nextCursor);
      },
    };
  }

  function updateCurrentItem(changes: Partial<ReciteState>): void {
    setState(changes);
    if (isOwner()) engine.seekToItem(createItem(getState()));
  }

  function seekToLine(lineNumber: number): void {
    const { range, iteration, hasFinished, seekCount } = getState();
    updateCurrentItem({
      lineNumber,
      iteration: hasFinished ? 1 : iteration,
      range: isInRange(lineNumber, range) ? range : null,
      hasFinished: false,
      seekCount: seekCount + 1,
    });
  }

  function startPlayback(): void {
    const { hasFinished, range } = getState();
    if (hasFinished) seekToLine(range?.first ?? 1);
    if (isOwner()) engine.resumePlayback();
    else engine.startPlayback(createItem(getState()));
  }

  return {
    ownerId,
    store,
    startPlayback,
    seekToLine,
    subscribeToEngine: () =>
      engine.store.subscribe(({ item }, previous) => {
        if (item === previous.item || item?.ownerId !== ownerId || item.position.kind !== 'line')
          return;
        setState({ lineNumber: item.position.lineNumber, iteration: item.position.iteration });
      }),
    playFromLine: (lineNumber) => {
      seekToLine(lineNumber);
      startPlayback();
    },
    toggleLineLoop: () => setState({ isLineLooping: !getState().isLineLooping }),
    setRange: (range) => {
      setState({ range, iteration: 1, hasFinished: false, isLineLooping: false });
      if (range) seekToLine(range.first);
    },
    setStepOptions: updateCurrentItem,
    setVisibility: (visibility) => setState({ visibility, revealedLineNumbers: [] }),
    revealLine: (lineNumber) =>
      setState({ revealedLineNumbers: [...getState().revealedLineNumbers, lineNumber] }),
  };
}
