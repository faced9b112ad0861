import * as fc from 'fast-check';

import { createSpeechEngine } from '@/speech/createSpeechEngine';
import { createSpeechServices } from '@dev/testing/speechServices';

import {
  createReciteController,
  REPEAT_PAUSE_DURATION_MS,
  SILENT_LINE_DURATION_MS,
} from './createReciteController';
import { getLine, getSpokenLine } from './domain/lines';

function setUpRecitation(initialLineNumber = 1) {
  jest.useFakeTimers();
  const services = createSpeechServices();
  const settings = { rate: 1, voiceIds: { zh: null, en: null } };
  const engine = createSpeechEngine(services, () => settings);
  const controller = createReciteController(
    { engine, ownerId: 'recite', formatMetadata: () => ({}) },
    initialLineNumber,
  );

  /** Plays until the end, calling `finishLine` once a line, and returns the line numbers. */
  async function playToEnd(finishLine = services.synthesizer.finishUtterance) {
    const lineNumbers = [];
    controller.startPlayback();
    while (engine.store.getState().isPlaying) {
      lineNumbers.push(controller.store.getState().lineNumber);
      await finishLine();
    }
    return lineNumbers;
  }

  return { ...services, settings, engine, controller, playToEnd };
}

test('a read-through plays each line once and stops', async () => {
  const lineNumbers = await setUpRecitation().playToEnd();

  expect(lineNumbers).toEqual(Array.from({ length: 142 }, (_, index) => index + 1));
});

test('Play after the last line starts again from the first', async () => {
  const { controller, playToEnd } = setUpRecitation(142);
  await playToEnd();

  controller.startPlayback();

  expect(controller.store.getState().lineNumber).toBe(1);
});

test('a range plays as many times as its repeat count', async () => {
  const { controller, playToEnd } = setUpRecitation();
  controller.setRange({ first: 5, last: 6, repeatCount: 3 });

  expect(await playToEnd()).toEqual([5, 6, 5, 6, 5, 6]);
});

test('a finished range plays in full again', async () => {
  const { controller, playToEnd } = setUpRecitation();
  controller.setRange({ first: 5, last: 6, repeatCount: 2 });
  await playToEnd();

  expect(await playToEnd()).toEqual([5, 6, 5, 6]);
});

test('a finished range keeps the lock-screen controls', async () => {
  const { controller, audioSession, playToEnd } = setUpRecitation();
  controller.setRange({ first: 5, last: 6, repeatCount: 1 });

  await playToEnd();

  expect(audioSession.releaseSession).not.toHaveBeenCalled();
});

test('Play on the lock screen restarts a finished range', async () => {
  const { controller, engine, synthesizer, playToEnd } = setUpRecitation();
  controller.setRange({ first: 1, last: 2, repeatCount: 1 });
  await playToEnd();

  engine.handleRemoteCommand('play');
  await jest.advanceTimersByTimeAsync(0);

  expect(synthesizer.queue).toMatchObject([{ text: '赵钱孙李' }]);
});

test('resuming from the repeat pause speaks the line again', async () => {
  const { controller, engine, synthesizer } = setUpRecitation();
  controller.setStepOptions({ hasRepeatPause: true });
  controller.startPlayback();
  await synthesizer.finishUtterance();

  engine.handleRemoteCommand('pause');
  engine.handleRemoteCommand('play');
  await jest.advanceTimersByTimeAsync(0);

  expect(synthesizer.queue).toMatchObject([{ text: '赵钱孙李' }]);
});

test.each([
  [{ last: 9 }, 7],
  [{ repeatCount: 10 }, 7],
  [{ last: 6 }, 5],
  [{ first: 4 }, 4],
])(
  'at line 7 of the range 5–8, the change %j continues at line %i',
  (change, expectedLineNumber) => {
    const range = { first: 5, last: 8, repeatCount: 3 };
    const { controller } = setUpRecitation();
    controller.setRange(range);
    controller.seekToLine(7);

    controller.setRange({ ...range, ...change });

    expect(controller.store.getState().lineNumber).toBe(expectedLineNumber);
  },
);

test('a seek outside the range ends the range loop', () => {
  const { controller } = setUpRecitation();
  controller.setRange({ first: 5, last: 6, repeatCount: 2 });

  controller.seekToLine(7);

  expect(controller.store.getState().range).toBeNull();
});

test('each iteration of a range hides the revealed lines again', async () => {
  const { controller, playToEnd } = setUpRecitation();
  controller.setRange({ first: 1, last: 2, repeatCount: 2 });
  controller.revealLine(1);

  await playToEnd();

  expect(controller.store.getState().revealedLineNumbers).toEqual([]);
});

test('restarting a finished range hides the revealed lines again', async () => {
  const { controller, playToEnd } = setUpRecitation();
  controller.setRange({ first: 1, last: 2, repeatCount: 1 });
  await playToEnd();
  controller.revealLine(1);

  controller.startPlayback();

  expect(controller.store.getState().revealedLineNumbers).toEqual([]);
});

test('a range with repeat pauses keeps time without a voice', async () => {
  const { controller, synthesizer, playToEnd } = setUpRecitation();
  synthesizer.listVoices.mockResolvedValue([]);
  controller.setRange({ first: 1, last: 2, repeatCount: 2 });
  controller.setStepOptions({ hasRepeatPause: true });

  const lineNumbers = await playToEnd(() =>
    jest.advanceTimersByTimeAsync(SILENT_LINE_DURATION_MS + REPEAT_PAUSE_DURATION_MS),
  );

  expect(lineNumbers).toEqual([1, 2, 1, 2]);
});

test('the repeat pause uses the background timer, scaled by the speed', async () => {
  const { controller, synthesizer, audioSession, settings } = setUpRecitation();
  settings.rate = 0.5;
  controller.setStepOptions({ hasRepeatPause: true });
  controller.startPlayback();

  await synthesizer.finishUtterance();

  expect(audioSession.startTimer).toHaveBeenLastCalledWith(
    expect.any(Function),
    2 * REPEAT_PAUSE_DURATION_MS,
  );
});

test('1,000 random actions with late callbacks keep one utterance, on the highlighted line', async () => {
  const { controller, engine, synthesizer, settings } = setUpRecitation();
  const model = { lineNumber: 1, isPlaying: false, isLooping: false, hasFinished: false };
  const actions = {
    startPlayback: () => {
      controller.startPlayback();
      const lineNumber = model.hasFinished ? 1 : model.lineNumber;
      Object.assign(model, { lineNumber, isPlaying: true, hasFinished: false });
    },
    pausePlayback: () => {
      engine.pausePlayback();
      model.isPlaying = false;
    },
    seekToLine: (lineNumber) => {
      controller.seekToLine(lineNumber);
      Object.assign(model, { lineNumber, hasFinished: false });
    },
    playFromLine: (lineNumber) => {
      controller.playFromLine(lineNumber);
      Object.assign(model, { lineNumber, isPlaying: true, hasFinished: false });
    },
    toggleLoop: () => {
      controller.toggleLineLoop();
      model.isLooping = !model.isLooping;
    },
    changeRate: (value) => {
      settings.rate = 0.5 + (value % 11) / 10;
      engine.applySettings();
    },
    finishUtterance: async () => {
      await synthesizer.finishUtterance();
      if (!model.isPlaying || model.isLooping) return;
      if (model.lineNumber < 142) model.lineNumber += 1;
      else Object.assign(model, { isPlaying: false, hasFinished: true });
    },
    fireLateCallbacks: (value) => {
      const callbackName = ['onStart', 'onDone', 'onStopped', 'onError'][value % 4];
      for (const [, callbacks] of synthesizer.enqueueUtterance.mock.calls.slice(-5)) {
        if (callbacks !== synthesizer.queue[0]?.callbacks) callbacks[callbackName]();
      }
    },
  };
  const samples = fc.sample(
    fc.tuple(
      fc.constantFrom(...Object.values(actions)),
      fc.integer({ min: 1, max: 142 }),
      fc.boolean(),
    ),
    { seed: 5, numRuns: 1000 },
  );

  for (const [runAction, value, shouldFlushPromises] of samples) {
    await runAction(value);
    expect(synthesizer.queue.length).toBeLessThanOrEqual(1);
    expect(controller.store.getState().lineNumber).toBe(model.lineNumber);
    if (!shouldFlushPromises) continue;

    await jest.advanceTimersByTimeAsync(0);
    const expectedUtterance = {
      text: getSpokenLine(getLine(model.lineNumber)),
      rate: settings.rate,
    };
    expect(synthesizer.queue).toMatchObject(model.isPlaying ? [expectedUtterance] : []);
  }
});
