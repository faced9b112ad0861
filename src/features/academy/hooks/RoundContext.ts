import { createContext } from 'react';

import { useRequiredContext } from '@/platform/useRequiredContext';

import type { RoundController } from './useRoundController';

/** A context, so that an answer renders the parts that display it and not the screen around them. */
export const RoundContext = createContext<RoundController | null>(null);

export function useRound(): RoundController {
  return useRequiredContext(RoundContext, 'RoundContext');
}
