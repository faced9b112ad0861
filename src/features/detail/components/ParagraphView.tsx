import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { SpokenHighlight, type SpokenHighlightProps } from './SpokenHighlight';
import { useTextActionProps } from '../hooks/useTextActionProps';

interface ParagraphViewProps extends Pick<SpokenHighlightProps, 'text' | 'language'> {
  className?: string;
  children: ReactNode;
}

/** Gives the view of `text` its long-press actions and its highlight during read-aloud. */
export function ParagraphView({
  text,
  language,
  className,
  children,
}: ParagraphViewProps): ReactElement {
  const textActionProps = useTextActionProps(() => text, language);
  return (
    <Pressable android_disableSound className={className} {...textActionProps}>
      <SpokenHighlight text={text} language={language} />
      {children}
    </Pressable>
  );
}
