import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences, type ContentLanguage } from '@/user-data/readingPreferences';

import { getLocalizedText } from '../localizedText';
import type { LocalizedText } from '../types';

export interface BilingualTextProps {
  text: LocalizedText;
  /** `note` is smaller sans-serif text, for captions and cards. */
  size?: 'body' | 'note';
  /** Adds behaviour, such as a gesture, to the paragraph of each language. */
  wrapParagraph?: (paragraph: ReactElement, language: ContentLanguage) => ReactElement;
}

function keepParagraph(paragraph: ReactElement): ReactElement {
  return paragraph;
}

/** A paragraph in the languages of the reading mode. */
export function BilingualText({
  text,
  size = 'body',
  wrapParagraph = keepParagraph,
}: BilingualTextProps): ReactElement {
  const { mode, script } = useReadingPreferences();
  const isBilingual = mode === 'bilingual';
  const variants =
    size === 'body'
      ? ({ zh: 'readingChinese', en: isBilingual ? 'readingSecondary' : 'readingEnglish' } as const)
      : ({ zh: 'body', en: isBilingual ? 'label' : 'body' } as const);
  return (
    <View className={size === 'body' ? 'gap-1.5' : 'gap-0.5'}>
      {mode !== 'en' &&
        wrapParagraph(
          <AppText variant={variants.zh} accessibilityLanguage="zh">
            {getLocalizedText(text, 'zh', script)}
          </AppText>,
          'zh',
        )}
      {mode !== 'zh' &&
        wrapParagraph(
          <AppText
            variant={variants.en}
            color={isBilingual ? 'foregroundMuted' : 'foreground'}
            accessibilityLanguage="en"
          >
            {getLocalizedText(text, 'en', script)}
          </AppText>,
          'en',
        )}
    </View>
  );
}
