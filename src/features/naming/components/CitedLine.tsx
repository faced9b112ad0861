import type { ReactElement } from 'react';

import { getChineseText } from '@/catalog/localizedText';
import { AppText, type AppTextProps } from '@/design-system/components/AppText';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { formatGivenName } from '../domain/nameText';
import type { Citation, FullName } from '../domain/types';

export interface CitedLineProps extends Pick<AppTextProps, 'style'> {
  name: FullName;
  citation: Citation;
}

/** The classical line, with the characters of the given name emphasised. */
export function CitedLine({ name, citation, style }: CitedLineProps): ReactElement {
  const { script } = useTheme();
  // The capture group puts each match at an odd index.
  const segments = getChineseText(citation.line, script).split(
    new RegExp(`([${formatGivenName(name, script)}]+)`),
  );
  return (
    <AppText variant="readingChinese" accessibilityLanguage="zh" style={style}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <AppText
            key={index}
            variant="readingChinese"
            face="serifBold"
            color="accent"
            style={style}
          >
            {segment}
          </AppText>
        ),
      )}
    </AppText>
  );
}
