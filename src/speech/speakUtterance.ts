import type { SpeechServices, Utterance } from '@/platform/SpeechServices';

export const START_TIMEOUT_MS = 8000;
const COMPLETION_TIMEOUT_MS = { base: 8000, perCharacter: 400 };

export type UtteranceResult = 'done' | 'stopped' | 'failed';

/**
 * Settles exactly once, so a late callback has no effect. Overlong text and an invalid voice produce
 * no callback at all; the timeouts report them as `failed`.
 */
export function speakUtterance(
  { synthesizer, audioSession }: SpeechServices,
  utterance: Utterance,
  signal: AbortSignal,
): Promise<UtteranceResult> {
  return new Promise((resolve) => {
    let isSettled = false;
    let cancelTimeout = audioSession.startTimer(handleFailure, START_TIMEOUT_MS);

    function settleWith(result: UtteranceResult): void {
      if (isSettled) return;
      isSettled = true;
      cancelTimeout();
      signal.removeEventListener('abort', handleStop);
      if (result !== 'done') synthesizer.cancelUtterances();
      resolve(result);
    }

    function handleFailure(): void {
      settleWith('failed');
    }

    function handleStop(): void {
      settleWith('stopped');
    }

    function handleStart(): void {
      if (isSettled) return;
      const { base, perCharacter } = COMPLETION_TIMEOUT_MS;
      const timeoutMs = base + (utterance.text.length * perCharacter) / utterance.rate;
      cancelTimeout();
      cancelTimeout = audioSession.startTimer(handleFailure, timeoutMs);
    }

    signal.addEventListener('abort', handleStop);
    synthesizer.enqueueUtterance(utterance, {
      onStart: handleStart,
      onDone: () => settleWith('done'),
      onStopped: handleStop,
      onError: handleFailure,
    });
  });
}
