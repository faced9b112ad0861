import type { ReactElement } from 'react';

import { BilingualText, type BilingualTextProps } from '@/catalog/components/BilingualText';
import type { LocalizedText } from '@/catalog/types';

import { ParagraphView } from './ParagraphView';

interface EntryTextProps extends Pick<BilingualTextProps, 'text' | 'size'> {
  /** The whole paragraph, where `text` displays only a part of it. */
  fullText?: LocalizedText;
}

export function EntryText({ text, fullText = text, size }: EntryTextProps): ReactElement {
  return (
    <BilingualText
      text={text}
      size={size}
      wrapParagraph={(paragraph, language) => (
        <ParagraphView text={fullText} language={language}>
          {paragraph}
        </ParagraphView>
      )}
    />
  );
}
