import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioMetadata,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import { silenceAsset } from '@generated/silenceAsset';

import type { AudioSession, LockScreenMetadata, RemoteCommand } from '../SpeechServices';

const STATUS_INTERVAL_MS = 250;
/** A live stream has no seek bar, which would show the position in the silent track. */
const LOCK_SCREEN_OPTIONS = { isLiveStream: true };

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
  let isFirstPlayer = true;

  /** Reports a play or pause that the lock screen or an interruption applied to the player. */
  function reportRemoteCommand(): void {
    if (!player?.isLoaded || player.paused !== shouldPlay) return;
    shouldPlay = !shouldPlay;
    // On Android the lock screen starts the player without audio focus, which only play() requests.
    if (shouldPlay && Platform.OS === 'android') player.play();
    const command = shouldPlay ? 'play' : 'pause';
    listeners.forEach((listener) => listener(command));
  }

  function handleStatus({ playing }: AudioStatus): void {
    // An event can predate the latest play() or pause(), so the player's current state decides.
    if (playing !== shouldPlay) reportRemoteCommand();
    for (const timer of timers) {
      if (timer.deadline <= performance.now()) timer.fireTimer();
    }
  }

  function createSilentPlayer(metadata: AudioMetadata): AudioPlayer {
    const silentPlayer = createAudioPlayer(silenceAsset, { updateInterval: STATUS_INTERVAL_MS });
    silentPlayer.loop = true;
    silentPlayer.addListener('playbackStatusUpdate', handleStatus);
    silentPlayer.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    // On iOS each call adds a permanent toggle handler for the headset button (Expo issue 50071).
    // An even number of toggles has no effect, so each later player adds two handlers.
    if (Platform.OS === 'ios' && !isFirstPlayer)
      silentPlayer.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    isFirstPlayer = false;
    return silentPlayer;
  }

  async function activateSession({ title, subtitle }: LockScreenMetadata): Promise<void> {
    const metadata = { title, artist: subtitle };
    if (player && shouldPlay) {
      player.updateLockScreenMetadata(metadata);
      // The status event of an interruption can arrive after the end of an utterance.
      reportRemoteCommand();
      return;
    }

    shouldPlay = true;
    if (!player) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
      if (!shouldPlay) return;
    }
    player?.updateLockScreenMetadata(metadata);
    player ??= createSilentPlayer(metadata);
    player.play();
  }

  function pauseSession(): void {
    // On iOS pause() also deactivates the session, so it is not repeated after a remote pause.
    if (shouldPlay) player?.pause();
    shouldPlay = false;
  }

  function releaseSession(): void {
    shouldPlay = false;
    player?.pause();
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
