import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RemoteCommand, SpeechServices } from '@/platform/SpeechServices';

import { createStepRunner, type StepRunner } from './createStepRunner';
import type { PlaybackError, PlaybackItem, PlaybackState, SpeechSettings } from './playbackTypes';

export interface SpeechEngine {
  store: StoreApi<PlaybackState>;
  /** Replaces the current playback, whichever screen owns it. */
  startPlayback: (item: PlaybackItem) => void;
  /** Replaces the current item, and stays paused if playback is paused. */
  seekToItem: (item: PlaybackItem) => void;
  pausePlayback: () => void;
  resumePlayback: () => void;
  stopPlayback: () => void;
  /** Repeats the current utterance with the current speed and voice. */
  applySettings: () => void;
  handleRemoteCommand: (command: RemoteCommand) => void;
  /** Clears a `noVoice` error, and makes the next item query the voices again. */
  refreshVoices: () => void;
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
    stopPlayback();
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
    await audioSession.activateSession(item.metadata);
    if (signal.aborted) return;

    for (let stepIndex = firstIndex; stepIndex < item.steps.length; stepIndex += 1) {
      store.setState({ stepIndex });
      const result = await runStep(item, item.steps[stepIndex]!, signal);
      if (signal.aborted) return;
      if (result === 'stopped') return pausePlayback();
      if (result !== 'done') return stopWithError(result, item);
    }

    const nextItem = await item.loadNextItem();
    if (signal.aborted) return;
    if (nextItem) startPlayback(nextItem);
    else stopPlayback();
  }

  function startAtStep(item: PlaybackItem, stepIndex: number): void {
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

  function startPlayback(item: PlaybackItem): void {
    startAtStep(item, 0);
  }

  function seekToItem(item: PlaybackItem): void {
    if (store.getState().isPlaying) startPlayback(item);
    else store.setState({ item, stepIndex: 0 });
  }

  function pausePlayback(): void {
    if (!store.getState().isPlaying) return;
    abortPlayback();
    audioSession.pauseSession();
    store.setState({ isPlaying: false });
  }

  function resumePlayback(): void {
    const { item, stepIndex, isPlaying } = store.getState();
    if (item && !isPlaying) startAtStep(item, stepIndex);
  }

  function stopPlayback(): void {
    if (!store.getState().item) return;
    abortPlayback();
    audioSession.releaseSession();
    store.setState(IDLE_STATE);
  }

  function applySettings(): void {
    const { item, stepIndex, isPlaying } = store.getState();
    if (isPlaying && item?.steps[stepIndex]?.kind === 'speech') startAtStep(item, stepIndex);
  }

  function handleRemoteCommand(command: RemoteCommand): void {
    const onRemotePlay = store.getState().item?.onRemotePlay ?? resumePlayback;
    if (command === 'play') onRemotePlay();
    else pausePlayback();
  }

  function refreshVoices(): void {
    stepRunner = undefined;
    if (store.getState().error?.kind === 'noVoice') dismissError();
  }

  function dismissError(): void {
    store.setState({ error: null });
  }

  return {
    store,
    startPlayback,
    seekToItem,
    pausePlayback,
    resumePlayback,
    stopPlayback,
    applySettings,
    handleRemoteCommand,
    refreshVoices,
    dismissError,
  };
}
