import {
  createTracerState,
  getCurrentProgress,
  getTracedName,
  reduceTracerState,
} from './tracerState';

const START_TRACING = { type: 'startTracing' };
const CORRECT_STROKE = { type: 'attemptStroke', matchResult: 'correct', strokeCount: 2 };
const INCORRECT_STROKE = { ...CORRECT_STROKE, matchResult: 'incorrect' };
const TRACE_CHARACTER = [START_TRACING, CORRECT_STROKE, CORRECT_STROKE];
const WATCH_FIRST = { type: 'watchCharacter', characterIndex: 0 };
const WATCH_SECOND = { type: 'watchCharacter', characterIndex: 1 };

/** Starts from a name of two characters with two strokes each. */
function applyActions(...actions) {
  return actions.flat().reduce(reduceTracerState, createTracerState('丁卜'));
}

test('watching again keeps the traced strokes', () => {
  const state = applyActions(START_TRACING, CORRECT_STROKE, WATCH_FIRST, START_TRACING);

  expect(getCurrentProgress(state).outcomes).toEqual(['firstAttempt']);
});

test('watching again keeps the misses on the current stroke', () => {
  expect(applyActions(START_TRACING, INCORRECT_STROKE, WATCH_FIRST).missCount).toBe(1);
});

test('selecting another character resets the miss count', () => {
  expect(applyActions(START_TRACING, INCORRECT_STROKE, WATCH_SECOND).missCount).toBe(0);
});

test('finishing the second character first continues with the first', () => {
  const state = applyActions(WATCH_SECOND, TRACE_CHARACTER);

  expect(state).toMatchObject({ phase: 'watch', characterIndex: 0 });
});

test('the result follows the last unfinished character', () => {
  expect(applyActions(WATCH_SECOND, TRACE_CHARACTER, TRACE_CHARACTER).phase).toBe('result');
});

test('tracing a finished character starts at its first stroke', () => {
  const state = applyActions(TRACE_CHARACTER, WATCH_FIRST, START_TRACING);

  expect(getCurrentProgress(state).outcomes).toEqual([]);
});

test('without the outline, the next character is traced without its animation', () => {
  const state = applyActions({ type: 'toggleOutline' }, TRACE_CHARACTER);

  expect(state).toMatchObject({ phase: 'trace', characterIndex: 1 });
});

test('a restart keeps a replaced character', () => {
  const state = applyActions(
    { type: 'replaceCharacter', character: '刁' },
    { type: 'restartTracing', showOutline: true },
  );

  expect(getTracedName(state)).toBe('刁卜');
});
