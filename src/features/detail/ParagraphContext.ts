import { createContext } from 'react';
import type { View } from 'react-native';

import { useRequiredContext } from '@/platform/useRequiredContext';

import type { TextSelection } from './domain/playbackItems';

export interface ParagraphContextValue {
  ownerId: string;
  openTextActions: (selection: TextSelection) => void;
  /** Translated once for the page, because `useTranslation` in each paragraph is slow. */
  textActionsLabel: string;
  /** Absent inside a sheet, whose content does not scroll with the page. */
  scrollIntoView?: (view: View) => void;
}

export const ParagraphContext = createContext<ParagraphContextValue | null>(null);

export function useParagraphContext(): ParagraphContextValue {
  return useRequiredContext(ParagraphContext, 'ParagraphContext');
}
