import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { UiLanguage } from '@/i18n/languages';

import { localizeMessage } from '../domain/paragraphs';
import { useTextActionProps } from '../hooks/useTextActionProps';

export interface MessageViewProps {
  /** Called for each language on a long press. */
  formatMessage: (lng: UiLanguage) => string;
  className?: string;
  children: ReactNode;
}

/** Gives long-press actions to interface text that Listen does not read. */
export function MessageView({ formatMessage, ...pressableProps }: MessageViewProps): ReactElement {
  const textActionProps = useTextActionProps(() => localizeMessage(formatMessage));
  return <Pressable android_disableSound {...pressableProps} {...textActionProps} />;
}
