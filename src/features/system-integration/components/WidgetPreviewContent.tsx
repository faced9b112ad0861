import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/catalog/components/Glyph';
import { AppText } from '@/design-system/components/AppText';
import { ProgressBar } from '@/design-system/components/ProgressBar';
import type { WidgetContent } from '@/platform/widgetTypes';

import type { WidgetTokens } from '../domain/widgetColors';

const GLYPH_SIZE = 54;

interface WidgetPreviewContentProps {
  content: WidgetContent;
  tokens: WidgetTokens;
}

export function WidgetPreviewContent({ content, tokens }: WidgetPreviewContentProps): ReactElement {
  const { title, characters, headline, body, caption, progress } = content;
  return (
    <View accessible role="img" aria-label={content.accessibilityLabel} className="flex-1 gap-1">
      <AppText variant="caption" color={tokens.accent} numberOfLines={1}>
        {title}
      </AppText>
      <View className="flex-1 justify-center">
        <View className="flex-row">
          {[...characters].map((character, index) => (
            <Glyph key={index} character={character} size={GLYPH_SIZE} color={tokens.glyph} />
          ))}
        </View>
        <AppText
          variant={progress === undefined ? 'heading' : 'display'}
          color={tokens.foreground}
          numberOfLines={caption === '' ? 2 : 1}
        >
          {headline}
        </AppText>
        {characters === '' && (
          <AppText
            variant="label"
            color={tokens.muted}
            numberOfLines={progress === undefined ? 4 : 1}
          >
            {body}
          </AppText>
        )}
      </View>
      {progress !== undefined && (
        <ProgressBar label={title} value={Math.ceil(100 * progress)} max={100} />
      )}
      {caption !== '' && (
        <AppText variant="caption" color={tokens.muted} numberOfLines={1}>
          {caption}
        </AppText>
      )}
    </View>
  );
}
