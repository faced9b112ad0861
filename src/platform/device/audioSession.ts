import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import { silenceAsset } from '@generated/silenceAsset';

import type { AudioSession, LockScreenMetadata, RemoteCommand } from '../SpeechServices';

const STATUS_INTERVAL_MS = 250;

interface Timer {
  deadline: number;
  fireTimer: () => void;
}

/**
 * Speech has no audio session of its own, so a player loops a silent track while speech plays. That
 * player owns the lock-screen controls, receives interruptions, and emits the status events that
 * drive timers while Android suspends `setTimeout` in the background.
 */
export function createAudioSession(): AudioSession {
  const listeners = new Set<(command: RemoteCommand) => void>();
  const timers = new Set<Timer>();
  let player: AudioPlayer | null = null;
  let shouldPlay = false;

  function handleStatus({ playing }: AudioStatus): void {
    // An event can predate the latest play() or pause(), so the player's current state decides.
    if (playing !== shouldPlay && player?.isLoaded && player.paused === shouldPlay) {
      shouldPlay = !shouldPlay;
      const command = shouldPlay ? 'play' : 'pause';
      listeners.forEach((listener) => listener(command));
    }
    for (const timer of timers) {
      if (timer.deadline <= performance.now()) timer.fireTimer();
    }
  }

  async function activateSession({ title, subtitle }: LockScreenMetadata): Promise<void> {
    shouldPlay = true;
    if (!player) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
      if (!shouldPlay) return;
    }

    const metadata = { title, artist: subtitle };
    if (player) {
      player.updateLockScreenMetadata(metadata);
    } else {
      player = createAudioPlayer(silenceAsset, { updateInterval: STATUS_INTERVAL_MS });
      player.loop = true;
      player.addListener('playbackStatusUpdate', handleStatus);
      // A live stream has no seek bar, which would show the position in the silent track.
      player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    }
    if (player.paused) player.play();
  }

  function pauseSession(): void {
    shouldPlay = false;
    player?.pause();
  }

  function releaseSession(): void {
    pauseSession();
    player?.clearLockScreenControls();
    player?.remove();
    player?.release();
    player = null;
  }

  function subscribeToCommands(listener: (command: RemoteCommand) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  function startTimer(callback: () => void, durationMs: number): () => void {
    const timer = { deadline: performance.now() + durationMs, fireTimer };
    const timeoutId = setTimeout(fireTimer, durationMs);
    timers.add(timer);

    function cancelTimer(): void {
      clearTimeout(timeoutId);
      timers.delete(timer);
    }

    function fireTimer(): void {
      cancelTimer();
      callback();
    }

    return cancelTimer;
  }

  return { activateSession, pauseSession, releaseSession, subscribeToCommands, startTimer };
}
