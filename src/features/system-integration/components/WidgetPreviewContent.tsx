import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { ProgressBar } from '@/design-system/components/ProgressBar';
import type { WidgetContent } from '@/platform/widgetTypes';

import { WidgetPreviewCharacters } from './WidgetPreviewCharacters';
import type { WidgetTokens } from '../domain/widgetColors';

interface WidgetPreviewContentProps {
  content: WidgetContent;
  tokens: WidgetTokens;
}

export function WidgetPreviewContent({ content, tokens }: WidgetPreviewContentProps): ReactElement {
  const { title, characters, headline, body, caption, progress } = content;
  return (
    <View accessible role="img" aria-label={content.accessibilityLabel} className="grow gap-1">
      <AppText variant="caption" color={tokens.accent}>
        {title}
      </AppText>
      <View className="grow gap-0.5 pt-1">
        {characters !== '' && (
          <WidgetPreviewCharacters characters={characters} color={tokens.glyph} />
        )}
        <AppText variant={progress === undefined ? 'heading' : 'display'} color={tokens.foreground}>
          {headline}
        </AppText>
        {characters === '' && (
          <AppText variant="label" color={tokens.muted}>
            {body}
          </AppText>
        )}
      </View>
      {progress !== undefined && (
        <View className="py-1">
          <ProgressBar label={title} value={Math.ceil(100 * progress)} max={100} />
        </View>
      )}
      {caption !== '' && (
        <AppText variant="caption" color={tokens.muted}>
          {caption}
        </AppText>
      )}
    </View>
  );
}
