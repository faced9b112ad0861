import type { PressableProps } from 'react-native';

import type { LocalizedText } from '@/catalog/types';
import {
  getContentLanguage,
  useReadingPreferences,
  type ContentLanguage,
} from '@/user-data/readingPreferences';

import { useParagraphContext } from '../ParagraphContext';

type TextActionProps = Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Returns the props that open the text actions. `language` defaults to the interface language. */
export function useTextActionProps(
  getText: () => LocalizedText,
  language?: ContentLanguage,
): TextActionProps {
  const { uiLanguage } = useReadingPreferences();
  const { openTextActions, textActionsLabel } = useParagraphContext();
  const openActions = (): void =>
    openTextActions({ text: getText(), language: language ?? getContentLanguage(uiLanguage) });
  return {
    onLongPress: openActions,
    accessibilityActions: [{ name: 'longpress', label: textActionsLabel }],
    onAccessibilityAction: openActions,
  };
}
