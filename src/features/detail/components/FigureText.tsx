import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BilingualText } from '@/catalog/components/BilingualText';
import { getChineseText } from '@/catalog/localizedText';
import type { Figure } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { ParagraphView } from './ParagraphView';
import { createNamedText, getFirstLanguage } from '../domain/paragraphs';

/** The note of a figure. The paragraph of the first language starts with the name. */
export function FigureText({ figure }: { figure: Figure }): ReactElement {
  const { mode, script } = useReadingPreferences();
  const text = createNamedText(figure);
  const chineseName = getChineseText(figure.name, script);
  const heading = (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="heading">{mode === 'en' ? figure.name.en : chineseName}</AppText>
      {mode !== 'zh' && (
        <AppText variant="label" color="foregroundMuted">
          {mode === 'en' ? chineseName : figure.name.en}
        </AppText>
      )}
    </View>
  );

  return (
    <BilingualText
      text={figure.note}
      size="note"
      wrapParagraph={(paragraph, language) => (
        <ParagraphView text={text} language={language} className="gap-0.5">
          {language === getFirstLanguage(mode) && heading}
          {paragraph}
        </ParagraphView>
      )}
    />
  );
}
