import type { StrokeMatchResult } from './matchStroke';

export const HINT_MISS_COUNT = 3;

type StrokeOutcome = 'firstAttempt' | 'afterMisses' | 'skipped';
type Feedback = StrokeMatchResult | 'none' | 'beforeHint' | 'hint';

export interface CharacterProgress {
  character: string;
  /** One item for each finished stroke. */
  outcomes: StrokeOutcome[];
  isFinished: boolean;
}

export interface TracerState {
  phase: 'watch' | 'trace' | 'result';
  showOutline: boolean;
  characters: CharacterProgress[];
  characterIndex: number;
  /** The misses on the current stroke. */
  missCount: number;
  lastMatchResult: StrokeMatchResult | null;
}

/** `strokeCount` is that of the current character. */
export type TracerAction =
  | { type: 'watchCharacter'; characterIndex: number }
  | { type: 'replaceCharacter'; character: string }
  | { type: 'startTracing' }
  | { type: 'toggleOutline' }
  | { type: 'attemptStroke'; matchResult: StrokeMatchResult; strokeCount: number }
  | { type: 'skipStroke'; strokeCount: number }
  | { type: 'restartTracing'; showOutline: boolean };

function createProgress(character: string): CharacterProgress {
  return { character, outcomes: [], isFinished: false };
}

export function createTracerState(name: string): TracerState {
  return {
    phase: 'watch',
    showOutline: true,
    characters: [...name].map(createProgress),
    characterIndex: 0,
    missCount: 0,
    lastMatchResult: null,
  };
}

export function getTracedName({ characters }: TracerState): string {
  return characters.map(({ character }) => character).join('');
}

export function getCurrentProgress({ characters, characterIndex }: TracerState): CharacterProgress {
  return characters[characterIndex]!;
}

export function getFeedback({ lastMatchResult, missCount }: TracerState): Feedback {
  if (lastMatchResult !== 'incorrect') return lastMatchResult ?? 'none';
  if (missCount >= HINT_MISS_COUNT) return 'hint';
  return missCount === HINT_MISS_COUNT - 1 ? 'beforeHint' : 'incorrect';
}

function setCurrentProgress(state: TracerState, progress: CharacterProgress): TracerState {
  const characters = [...state.characters];
  characters[state.characterIndex] = progress;
  return { ...state, characters };
}

function selectCharacter(state: TracerState, characterIndex: number): TracerState {
  if (characterIndex === state.characterIndex) return state;
  return { ...state, characterIndex, missCount: 0, lastMatchResult: null };
}

function finishStroke(
  state: TracerState,
  outcome: StrokeOutcome,
  strokeCount: number,
): TracerState {
  const progress = getCurrentProgress(state);
  const outcomes = [...progress.outcomes, outcome];
  const isFinished = outcomes.length === strokeCount;
  const nextState: TracerState = {
    ...setCurrentProgress(state, { ...progress, outcomes, isFinished }),
    missCount: 0,
    lastMatchResult: outcome === 'skipped' ? null : 'correct',
  };
  if (!isFinished) return nextState;

  const unfinishedIndex = nextState.characters.findIndex((other) => !other.isFinished);
  if (unfinishedIndex < 0) return { ...nextState, phase: 'result' };
  return {
    ...selectCharacter(nextState, unfinishedIndex),
    phase: state.showOutline ? 'watch' : 'trace',
  };
}

export function reduceTracerState(state: TracerState, action: TracerAction): TracerState {
  switch (action.type) {
    case 'watchCharacter':
      return { ...selectCharacter(state, action.characterIndex), phase: 'watch' };
    case 'replaceCharacter':
      return setCurrentProgress(state, createProgress(action.character));
    case 'startTracing': {
      const { character, isFinished } = getCurrentProgress(state);
      const nextState = isFinished ? setCurrentProgress(state, createProgress(character)) : state;
      return { ...nextState, phase: 'trace' };
    }
    case 'toggleOutline':
      return { ...state, showOutline: !state.showOutline };
    case 'attemptStroke': {
      if (action.matchResult !== 'correct') {
        return { ...state, missCount: state.missCount + 1, lastMatchResult: action.matchResult };
      }
      const outcome = state.missCount === 0 ? 'firstAttempt' : 'afterMisses';
      return finishStroke(state, outcome, action.strokeCount);
    }
    case 'skipStroke':
      return finishStroke(state, 'skipped', action.strokeCount);
    case 'restartTracing':
      return {
        ...createTracerState(getTracedName(state)),
        phase: 'trace',
        showOutline: action.showOutline,
      };
  }
}
