import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/platform/useRequiredContext';

import type { SpeechEngine } from './createSpeechEngine';
import type { PlaybackState } from './playbackTypes';

export const SpeechContext = createContext<SpeechEngine | null>(null);

export function useSpeechEngine(): SpeechEngine {
  return useRequiredContext(SpeechContext, 'SpeechContext');
}

/** `selector` must return a primitive or a stored reference. */
export function usePlayback<Selection>(selector: (state: PlaybackState) => Selection): Selection {
  return useStore(useSpeechEngine().store, selector);
}
