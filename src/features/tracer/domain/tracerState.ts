import type { StrokeMatchResult } from './matchStroke';

export const HINT_MISS_COUNT = 3;

type StrokeOutcome = 'firstAttempt' | 'afterMisses' | 'skipped';

export interface TracerState {
  phase: 'watch' | 'trace' | 'result';
  showOutline: boolean;
  characterCount: number;
  characterIndex: number;
  strokeIndex: number;
  /** The misses on the current stroke. */
  missCount: number;
  lastMatchResult: StrokeMatchResult | null;
  /** One item for each finished stroke of the surname. */
  outcomes: StrokeOutcome[];
}

/** `strokeCount` is that of the current character. */
export type TracerAction =
  | { type: 'setPhase'; phase: 'watch' | 'trace' }
  | { type: 'attemptStroke'; matchResult: StrokeMatchResult; strokeCount: number }
  | { type: 'skipStroke'; strokeCount: number }
  | { type: 'restart'; showOutline: boolean };

export function createTracerState(characterCount: number): TracerState {
  return {
    phase: 'watch',
    showOutline: true,
    characterCount,
    characterIndex: 0,
    strokeIndex: 0,
    missCount: 0,
    lastMatchResult: null,
    outcomes: [],
  };
}

function finishStroke(
  state: TracerState,
  outcome: StrokeOutcome,
  strokeCount: number,
): TracerState {
  const next: TracerState = {
    ...state,
    strokeIndex: state.strokeIndex + 1,
    missCount: 0,
    lastMatchResult: outcome === 'skipped' ? null : 'correct',
    outcomes: [...state.outcomes, outcome],
  };
  if (next.strokeIndex < strokeCount) return next;
  if (state.characterIndex === state.characterCount - 1) return { ...next, phase: 'result' };
  return {
    ...next,
    phase: state.showOutline ? 'watch' : 'trace',
    characterIndex: state.characterIndex + 1,
    strokeIndex: 0,
    lastMatchResult: null,
  };
}

export function reduceTracerState(state: TracerState, action: TracerAction): TracerState {
  switch (action.type) {
    case 'setPhase':
      return { ...state, phase: action.phase };
    case 'attemptStroke':
      return action.matchResult === 'correct'
        ? finishStroke(
            state,
            state.missCount === 0 ? 'firstAttempt' : 'afterMisses',
            action.strokeCount,
          )
        : { ...state, missCount: state.missCount + 1, lastMatchResult: action.matchResult };
    case 'skipStroke':
      return finishStroke(state, 'skipped', action.strokeCount);
    case 'restart':
      return {
        ...createTracerState(state.characterCount),
        phase: 'trace',
        showOutline: action.showOutline,
      };
  }
}
