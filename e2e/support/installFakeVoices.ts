import type { Page } from '@playwright/test';

/**
 * Replaces `speechSynthesis`, which has no voices in headless Chromium. Each utterance lasts
 * `durationMs`; without it, an utterance lasts until it is cancelled.
 */
export async function installFakeVoices(page: Page, durationMs?: number) {
  await page.evaluate((utteranceDurationMs) => {
    const voices = [
      { voiceURI: 'tingting', name: 'Tingting', lang: 'zh-CN' },
      { voiceURI: 'meijia', name: 'Meijia', lang: 'zh-TW' },
      { voiceURI: 'daniel', name: 'Daniel', lang: 'en-GB' },
    ];
    let timeoutId;
    const speechSynthesis = {
      getVoices: () => voices,
      cancel: () => clearTimeout(timeoutId),
      speak: (utterance) => {
        utterance.onstart();
        if (utteranceDurationMs) timeoutId = setTimeout(utterance.onend, utteranceDurationMs);
      },
    };
    Object.defineProperties(window, {
      speechSynthesis: { value: speechSynthesis },
      SpeechSynthesisUtterance: { value: class {} },
    });
  }, durationMs);
}
