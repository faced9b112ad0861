import { createSpeechServices, VOICES } from '@dev/testing/speechServices';

import { createSpeechEngine } from './createSpeechEngine';
import { START_TIMEOUT_MS } from './speakUtterance';
import { VOICE_QUERY_TIMEOUT_MS } from './voices';

const FAILED_STATE = { item: null, isPlaying: false, error: { kind: 'failed' } };

let services;
let synthesizer;
let engine;

beforeEach(() => {
  jest.useFakeTimers();
  services = createSpeechServices();
  ({ synthesizer } = services);
  engine = createSpeechEngine(services, () => ({ rate: 1, voiceIds: { zh: null, en: null } }));
});

async function playSentences(texts, overrides = {}) {
  const steps = texts.map((text) => ({ kind: 'speech', language: 'zh', text }));
  engine.startPlayback({
    ownerId: 'test',
    language: 'zh',
    steps,
    loadNextItem: () => null,
    ...overrides,
  });
  await jest.advanceTimersByTimeAsync(0);
}

function listQueuedTexts() {
  return synthesizer.queue.map(({ text }) => text);
}

test('resuming repeats the sentence that was paused', async () => {
  await playSentences(['一', '二']);
  await synthesizer.finishUtterance();

  engine.pausePlayback();
  engine.resumePlayback();
  await jest.advanceTimersByTimeAsync(0);

  expect(listQueuedTexts()).toEqual(['二']);
});

test('playback advances from onDone when no timer fires', async () => {
  services.audioSession.startTimer.mockReturnValue(() => {});
  await playSentences(['一', '二']);

  await synthesizer.finishUtterance();

  expect(listQueuedTexts()).toEqual(['二']);
});

test.each(['onStart', 'onDone', 'onStopped', 'onError'])(
  '%s of a superseded utterance changes nothing',
  async (callbackName) => {
    await playSentences(['一']);
    const { callbacks } = synthesizer.queue[0];
    await playSentences(['二', '三']);
    const expectedState = engine.store.getState();

    callbacks[callbackName]();
    await jest.advanceTimersByTimeAsync(0);

    expect(engine.store.getState()).toBe(expectedState);
    expect(listQueuedTexts()).toEqual(['二']);
  },
);

test('a pause during the voice query prevents the utterance', async () => {
  const playback = playSentences(['一']);
  engine.pausePlayback();
  await playback;

  expect(synthesizer.enqueueUtterance).not.toHaveBeenCalled();
});

test('an utterance that the system stops pauses playback', async () => {
  await playSentences(['一']);

  synthesizer.queue[0].callbacks.onStopped();
  await jest.advanceTimersByTimeAsync(0);

  expect(engine.store.getState()).toMatchObject({
    item: { ownerId: 'test' },
    isPlaying: false,
    error: null,
  });
});

test('an utterance that never starts ends in an error', async () => {
  synthesizer.enqueueUtterance.mockImplementation(() => {});
  await playSentences(['一']);

  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

  expect(engine.store.getState()).toMatchObject(FAILED_STATE);
});

test('an utterance that never finishes ends in an error', async () => {
  await playSentences(['一']);

  await jest.runAllTimersAsync();

  expect(engine.store.getState()).toMatchObject(FAILED_STATE);
});

test('utterances that finish without taking any time end in an error', async () => {
  synthesizer.enqueueUtterance.mockImplementation((_utterance, { onDone }) => onDone());

  await playSentences(['一', '二', '三', '四']);

  expect(engine.store.getState()).toMatchObject(FAILED_STATE);
});

test('a refused audio session ends in an error', async () => {
  services.audioSession.activateSession.mockRejectedValue(new Error('A call is in progress'));

  await playSentences(['一']);

  expect(engine.store.getState()).toMatchObject(FAILED_STATE);
});

test('a next item that cannot be loaded ends in an error', async () => {
  await playSentences(['一'], { loadNextItem: () => Promise.reject(new Error('Read failed')) });

  await synthesizer.finishUtterance();

  expect(engine.store.getState()).toMatchObject(FAILED_STATE);
});

test('a voice query that never settles counts as no voice', async () => {
  synthesizer.listVoices.mockReturnValue(new Promise(() => {}));
  await playSentences(['一']);

  await jest.advanceTimersByTimeAsync(VOICE_QUERY_TIMEOUT_MS);

  expect(engine.store.getState()).toMatchObject({ item: null, error: { kind: 'noVoice' } });
});

test('a voice installed after an error is used by the next playback', async () => {
  synthesizer.listVoices.mockResolvedValueOnce([VOICES.english]);
  await playSentences(['一']);

  await playSentences(['二']);

  expect(listQueuedTexts()).toEqual(['二']);
});

test('the screen stays awake only while speech plays', async () => {
  await playSentences(['一']);

  engine.pausePlayback();

  expect(services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('the end of playback releases the audio session', async () => {
  await playSentences(['一']);

  await synthesizer.finishUtterance();

  expect(services.audioSession.releaseSession).toHaveBeenCalled();
});
