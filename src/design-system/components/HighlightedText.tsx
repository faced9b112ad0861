import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { useTheme } from '../theme/ThemeContext';

export interface TextRange {
  start: number;
  end: number;
}

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  range: TextRange;
}

export function HighlightedText({ text, range, ...textProps }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText {...textProps}>
      {text.slice(0, range.start)}
      <AppText
        testID="highlight"
        variant={textProps.variant}
        face="sansBold"
        color="accent"
        style={{ backgroundColor: colors.accentSoft }}
      >
        {text.slice(range.start, range.end)}
      </AppText>
      {text.slice(range.end)}
    </AppText>
  );
}
