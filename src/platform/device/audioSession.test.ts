import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioSession } from './audioSession';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METADATA = { title: 'Line 1', subtitle: 'Hundred Family Surnames' };

function setUpSession() {
  jest.useFakeTimers();
  const player = {
    isLoaded: true,
    paused: true,
    play: jest.fn(() => (player.paused = false)),
    pause: jest.fn(() => (player.paused = true)),
    addListener: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReset().mockReturnValue(player);
  const session = createAudioSession();
  const commands = [];
  session.subscribeToCommands((command) => commands.push(command));
  const emitStatus = (playing = !player.paused) => player.addListener.mock.calls[0][1]({ playing });

  function sendRemoteCommand(command) {
    player.paused = command === 'pause';
    emitStatus();
  }

  return { session, player, commands, emitStatus, sendRemoteCommand };
}

test('playback is audible in silent mode and in the background', async () => {
  await setUpSession().session.activateSession(METADATA);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('a looping player owns the lock-screen controls', async () => {
  const { session, player } = setUpSession();

  await session.activateSession(METADATA);

  expect(player).toMatchObject({ loop: true, paused: false });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: METADATA.title, artist: METADATA.subtitle },
    { isLiveStream: true },
  );
});

test('concurrent activations share one player', async () => {
  const { session } = setUpSession();

  await Promise.all([session.activateSession(METADATA), session.activateSession(METADATA)]);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('a release during activation leaves no player', async () => {
  const { session } = setUpSession();

  const activation = session.activateSession(METADATA);
  session.releaseSession();
  await activation;

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('a release removes the lock-screen controls', async () => {
  const { session, player } = setUpSession();
  await session.activateSession(METADATA);

  session.releaseSession();

  expect(player.clearLockScreenControls).toHaveBeenCalled();
});

test('an interruption and its end are reported as commands', async () => {
  const { session, commands, sendRemoteCommand } = setUpSession();
  await session.activateSession(METADATA);

  sendRemoteCommand('pause');
  sendRemoteCommand('play');

  expect(commands).toEqual(['pause', 'play']);
});

test('an interruption whose status event is late is reported by the next activation', async () => {
  const { session, player, commands } = setUpSession();
  await session.activateSession(METADATA);
  player.paused = true;

  await session.activateSession(METADATA);

  expect(commands).toEqual(['pause']);
});

test('a remote pause is not repeated on the player', async () => {
  const { session, player, sendRemoteCommand } = setUpSession();
  await session.activateSession(METADATA);
  sendRemoteCommand('pause');

  session.pauseSession();

  expect(player.pause).not.toHaveBeenCalled();
});

test('a remote play requests audio focus on Android', async () => {
  const { session, player, sendRemoteCommand } = setUpSession();
  await session.activateSession(METADATA);
  session.pauseSession();
  player.play.mockClear();

  sendRemoteCommand('play');

  expect(player.play).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a second session keeps the number of lock-screen registrations odd on iOS', async () => {
  const { session, player } = setUpSession();
  await session.activateSession(METADATA);
  session.releaseSession();

  await session.activateSession(METADATA);

  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 3 : 2);
});

test('a stale status event is not a command', async () => {
  const { session, commands, emitStatus } = setUpSession();
  await session.activateSession(METADATA);

  emitStatus(false);

  expect(commands).toEqual([]);
});

test('a player that is still loading is not reported as paused', async () => {
  const { session, player, commands, emitStatus } = setUpSession();
  await session.activateSession(METADATA);

  Object.assign(player, { isLoaded: false, paused: true });
  emitStatus();

  expect(commands).toEqual([]);
});

test('a status event fires a timer once while setTimeout is suspended', async () => {
  const { session, emitStatus } = setUpSession();
  await session.activateSession(METADATA);
  const callback = jest.fn();
  jest.spyOn(globalThis, 'setTimeout').mockReturnValueOnce(undefined);
  session.startTimer(callback, 2000);

  jest.advanceTimersByTime(2000);
  emitStatus();
  emitStatus();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer never fires', async () => {
  const { session, emitStatus } = setUpSession();
  await session.activateSession(METADATA);
  const callback = jest.fn();
  const cancelTimer = session.startTimer(callback, 2000);

  cancelTimer();
  jest.advanceTimersByTime(2000);
  emitStatus();

  expect(callback).not.toHaveBeenCalled();
});
