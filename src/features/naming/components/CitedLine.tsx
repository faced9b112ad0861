import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import { AppText, type AppTextProps } from '@/design-system/components/AppText';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { formatGivenName } from '../domain/nameText';
import type { Citation, FullName } from '../domain/types';

const CLAUSE_PATTERN = /[^，。]+[，。]?/g;

export interface CitedLineProps extends Pick<AppTextProps, 'style'> {
  name: FullName;
  citation: Citation;
}

/** The classical line, with the characters of the given name emphasised. It wraps between clauses. */
export function CitedLine({ name, citation, style }: CitedLineProps): ReactElement {
  const { script } = useTheme();
  const line = getChineseText(citation.line, script);
  // With the capture group, `split` returns each match at an odd index.
  const namePattern = new RegExp(`([${formatGivenName(name, script)}]+)`);

  function renderSegment(segment: string, index: number): ReactNode {
    if (index % 2 === 0) return segment;
    return (
      <AppText key={index} variant="readingChinese" face="serifBold" color="accent" style={style}>
        {segment}
      </AppText>
    );
  }

  return (
    <View accessible accessibilityLanguage="zh" className="flex-row flex-wrap">
      {line.match(CLAUSE_PATTERN)!.map((clause, index) => (
        <AppText key={index} variant="readingChinese" style={style}>
          {clause.split(namePattern).map(renderSegment)}
        </AppText>
      ))}
    </View>
  );
}
