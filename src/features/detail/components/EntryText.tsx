import type { ReactElement } from 'react';

import { BilingualText, type BilingualTextProps } from '@/catalog/components/BilingualText';

import { ParagraphView } from './ParagraphView';

export function EntryText({ text, size }: Pick<BilingualTextProps, 'text' | 'size'>): ReactElement {
  return (
    <BilingualText
      text={text}
      size={size}
      wrapParagraph={(paragraph, language) => (
        <ParagraphView text={text} language={language}>
          {paragraph}
        </ParagraphView>
      )}
    />
  );
}
