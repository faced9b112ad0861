import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechServices } from '@/platform/SpeechServices';

import { createStepRunner, type StepRunner } from './createStepRunner';
import type { PlaybackError, PlaybackItem, PlaybackState, SpeechSettings } from './playbackTypes';

export interface SpeechEngine {
  store: StoreApi<PlaybackState>;
  /** Replaces the current playback, whichever screen owns it. */
  play: (item: PlaybackItem) => void;
  /** Replaces the current item, and stays paused if playback is paused. */
  seek: (item: PlaybackItem) => void;
  pause: () => void;
  resume: () => void;
  stop: () => void;
  /** Repeats the current utterance with the current speed and voice. */
  applySettings: () => void;
  dismissError: () => void;
}

const IDLE_STATE = { item: null, stepIndex: 0, isPlaying: false };

/** The engine does not depend on rendering, so playback advances while the app is in the background. */
export function createSpeechEngine(
  services: SpeechServices,
  getSettings: () => SpeechSettings,
): SpeechEngine {
  const { audioSession, setKeepAwake } = services;
  const store = createStore<PlaybackState>(() => ({ ...IDLE_STATE, error: null }));
  let abortController: AbortController | undefined;
  let stepRunner: StepRunner | undefined;

  function reportError(kind: PlaybackError['kind'], { ownerId, language }: PlaybackItem): void {
    store.setState({ error: { kind, ownerId, language } });
  }

  function stopWithError(kind: PlaybackError['kind'], item: PlaybackItem): void {
    stop();
    reportError(kind, item);
  }

  async function runItem(
    item: PlaybackItem,
    firstIndex: number,
    signal: AbortSignal,
  ): Promise<void> {
    stepRunner ??= createStepRunner(services, getSettings, (fallbackItem) =>
      reportError('noVoice', fallbackItem),
    );
    const runStep = stepRunner;
    await audioSession.play(item.metadata);
    if (signal.aborted) return;

    for (let stepIndex = firstIndex; stepIndex < item.steps.length; stepIndex += 1) {
      store.setState({ stepIndex });
      const result = await runStep(item, item.steps[stepIndex]!, signal);
      if (signal.aborted) return;
      if (result === 'stopped') return pause();
      if (result !== 'done') return stopWithError(result, item);
    }

    const nextItem = await item.loadNextItem();
    if (signal.aborted) return;
    if (nextItem) play(nextItem);
    else stop();
  }

  function startAt(item: PlaybackItem, stepIndex: number): void {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    if (!store.getState().isPlaying) {
      setKeepAwake(true);
      dismissError();
    }
    store.setState({ item, stepIndex, isPlaying: true });
    runItem(item, stepIndex, signal).catch(() => {
      if (!signal.aborted) stopWithError('failed', item);
    });
  }

  /** Android cannot pause an utterance, so both pause and stop discard it. */
  function abortPlayback(): void {
    abortController?.abort();
    stepRunner = undefined;
    setKeepAwake(false);
  }

  function play(item: PlaybackItem): void {
    startAt(item, 0);
  }

  function seek(item: PlaybackItem): void {
    if (store.getState().isPlaying) play(item);
    else store.setState({ item, stepIndex: 0 });
  }

  function pause(): void {
    if (!store.getState().isPlaying) return;
    abortPlayback();
    audioSession.pause();
    store.setState({ isPlaying: false });
  }

  function resume(): void {
    const { item, stepIndex, isPlaying } = store.getState();
    if (item && !isPlaying) startAt(item, stepIndex);
  }

  function stop(): void {
    if (!store.getState().item) return;
    abortPlayback();
    audioSession.release();
    store.setState(IDLE_STATE);
  }

  function applySettings(): void {
    const { item, stepIndex, isPlaying } = store.getState();
    if (isPlaying && item?.steps[stepIndex]?.kind === 'speech') startAt(item, stepIndex);
  }

  function dismissError(): void {
    store.setState({ error: null });
  }

  return { store, play, seek, pause, resume, stop, applySettings, dismissError };
}
