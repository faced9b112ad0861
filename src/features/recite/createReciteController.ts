import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LockScreenMetadata } from '@/platform/SpeechServices';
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
  isCursorInRange,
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
  /** Plays from the start of the current line, or from the first line once playback has finished. */
  startPlayback: () => void;
  playFromLine: (lineNumber: number) => void;
  /** Never starts playback. A line outside the range ends the range loop. */
  seekToLine: (lineNumber: number) => void;
  toggleLineLoop: () => void;
  /** Restarts the range, unless only its end or its repeat count changes. */
  setRange: (range: LoopRange | null) => void;
  setStepOptions: (options: Partial<StepOptions>) => void;
  /** Also hides the revealed lines again. */
  setVisibility: (visibility: TextVisibility) => void;
  revealLine: (lineNumber: number) => void;
}

interface ReciteDependencies {
  engine: SpeechEngine;
  ownerId: string;
  formatMetadata: (lineNumber: number) => LockScreenMetadata;
}

export function createReciteController(
  { engine, ownerId, formatMetadata }: ReciteDependencies,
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

  function createItem(): PlaybackItem {
    const { lineNumber, isMuted, hasRepeatPause } = getState();
    const lineStep: PlaybackStep = isMuted
      ? SILENT_LINE
      : { kind: 'speech', language: 'zh', text: getSpokenLine(getLine(lineNumber)) };
    return {
      ownerId,
      position: { kind: 'line', lineNumber },
      metadata: formatMetadata(lineNumber),
      language: 'zh',
      steps: hasRepeatPause ? [lineStep, REPEAT_PAUSE] : [lineStep],
      fallback: SILENT_LINE,
      loadNextItem,
      onRemotePlay: startPlayback,
    };
  }

  function loadNextItem(): PlaybackItem | null {
    const state = getState();
    const nextCursor = getNextCursor(state);
    if (!nextCursor) {
      setState({ hasFinished: true });
      // A pause keeps the lock-screen controls, whose Play repeats the range.
      if (state.range) engine.pausePlayback();
      return null;
    }
    const isNewIteration = nextCursor.iteration > state.iteration;
    setState(isNewIteration ? { ...nextCursor, revealedLineNumbers: [] } : nextCursor);
    return createItem();
  }

  /** Replaces the engine's item, if this screen owns it, without starting playback. */
  function replaceItem(): void {
    if (engine.store.getState().item?.ownerId === ownerId) engine.seekToItem(createItem());
  }

  function moveCursor(lineNumber: number): void {
    setState(({ range, iteration, hasFinished, seekCount }) => ({
      lineNumber,
      iteration: hasFinished ? 1 : iteration,
      range: isInRange(lineNumber, range) ? range : null,
      hasFinished: false,
      seekCount: seekCount + 1,
    }));
  }

  function seekToLine(lineNumber: number): void {
    moveCursor(lineNumber);
    replaceItem();
  }

  function playFromLine(lineNumber: number): void {
    moveCursor(lineNumber);
    engine.startPlayback(createItem());
  }

  function startPlayback(): void {
    const { hasFinished, range } = getState();
    if (hasFinished) {
      setState({ revealedLineNumbers: [] });
      moveCursor(range?.first ?? 1);
    }
    engine.startPlayback(createItem());
  }

  function setRange(range: LoopRange | null): void {
    const state = getState();
    const canContinue =
      range?.first === state.range?.first && !state.hasFinished && isCursorInRange(state, range);
    setState({
      range,
      iteration: canContinue ? state.iteration : 1,
      hasFinished: false,
      isLineLooping: false,
    });
    if (range && !canContinue) seekToLine(range.first);
  }

  return {
    ownerId,
    store,
    startPlayback,
    playFromLine,
    seekToLine,
    setRange,
    toggleLineLoop: () => setState({ isLineLooping: !getState().isLineLooping }),
    setStepOptions: (options) => {
      setState(options);
      replaceItem();
    },
    setVisibility: (visibility) => setState({ visibility, revealedLineNumbers: [] }),
    revealLine: (lineNumber) =>
      setState({ revealedLineNumbers: [...getState().revealedLineNumbers, lineNumber] }),
  };
}
