import type { SpeechServices, Utterance, Voice } from '@/platform/SpeechServices';
import type { ContentLanguage } from '@/user-data/readingPreferences';

import type { PlaybackItem, PlaybackStep, SpeechSettings } from './playbackTypes';
import { speakUtterance, type UtteranceResult } from './speakUtterance';
import { loadVoices, selectVoice } from './voices';

/** An engine without voice data can report each utterance as done at once, with no sound. */
const MIN_AUDIBLE_DURATION_MS = 50;
const MAX_INAUDIBLE_UTTERANCE_COUNT = 3;

type StepResult = UtteranceResult | 'noVoice';

export type StepRunner = (
  item: PlaybackItem,
  step: PlaybackStep,
  signal: AbortSignal,
) => Promise<StepResult>;

/**
 * Creates the runner for one uninterrupted period of playback. It queries the voices once, and calls
 * `onFallback` for the first item whose fallback it applies.
 */
export function createStepRunner(
  services: SpeechServices,
  getSettings: () => SpeechSettings,
  onFallback: (item: PlaybackItem) => void,
): StepRunner {
  let voicesPromise: Promise<Voice[]> | undefined;
  let hasAppliedFallback = false;
  let inaudibleCount = 0;

  function playSilence(durationMs: number, signal: AbortSignal): Promise<StepResult> {
    return new Promise((resolve) => {
      const scaledDurationMs = durationMs / getSettings().rate;
      const cancelTimer = services.audioSession.startTimer(endSilence, scaledDurationMs);
      signal.addEventListener('abort', endSilence);

      function endSilence(): void {
        cancelTimer();
        signal.removeEventListener('abort', endSilence);
        resolve(signal.aborted ? 'stopped' : 'done');
      }
    });
  }

  async function playUtterance(utterance: Utterance, signal: AbortSignal): Promise<StepResult> {
    const startTime = performance.now();
    const result = await speakUtterance(services, utterance, signal);
    if (result !== 'done') return result;
    const isAudible = performance.now() - startTime >= MIN_AUDIBLE_DURATION_MS;
    inaudibleCount = isAudible ? 0 : inaudibleCount + 1;
    return inaudibleCount < MAX_INAUDIBLE_UTTERANCE_COUNT ? 'done' : 'failed';
  }

  return async (item, step, signal) => {
    if (step.kind === 'silence') return playSilence(step.durationMs, signal);

    voicesPromise ??= loadVoices(services);
    const voices = await voicesPromise;
    if (signal.aborted) return 'stopped';
    const { rate, voiceIds } = getSettings();
    const findVoice = (language: ContentLanguage): Voice | undefined =>
      selectVoice(voices, language, voiceIds[language]);

    if (findVoice(item.language)) {
      // A quotation in another language is omitted when that language has no voice.
      const voice = findVoice(step.language);
      return voice ? playUtterance({ text: step.text, voice, rate }, signal) : 'done';
    }

    const { fallback } = item;
    if (!fallback || (fallback.kind === 'skip' && !findVoice(fallback.otherLanguage)))
      return 'noVoice';
    if (!hasAppliedFallback) onFallback(item);
    hasAppliedFallback = true;
    return fallback.kind === 'silence' ? playSilence(fallback.durationMs, signal) : 'done';
  };
}
