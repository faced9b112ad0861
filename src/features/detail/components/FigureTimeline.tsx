import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import type { Figure } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { EntryText } from './EntryText';
import { EraLabel } from './EraLabel';
import { ParagraphView } from './ParagraphView';
import { createNamedText } from '../domain/paragraphs';

const ERA_COLUMN_WIDTH = 64;

export function FigureTimeline({ figures }: { figures: readonly Figure[] }): ReactElement {
  const { mode, script } = useReadingPreferences();
  const eraColumnWidth = ERA_COLUMN_WIDTH * Math.max(1, useTheme().textScale);
  const isCompact = useIsCompact();

  return (
    <View>
      {figures.map(({ name, era, note }, index) => {
        const chineseName = getChineseText(name, script);
        const fullText = createNamedText({ name, note });
        const eraLabel = era !== figures[index - 1]?.era && (
          <EraLabel era={era} isInline={isCompact} />
        );
        return (
          <View key={name.hans} className="flex-row gap-2.5">
            {!isCompact && <View style={{ width: eraColumnWidth }}>{eraLabel}</View>}
            <View className="w-2 items-center">
              <View className="absolute inset-y-0 w-px bg-outlineStrong" />
              <View className="mt-2 h-2 w-2 rounded-full bg-gold" />
            </View>
            <View className={clsx('flex-1 gap-0.5', index < figures.length - 1 && 'pb-5')}>
              {isCompact && eraLabel}
              <ParagraphView text={fullText} language={mode === 'en' ? 'en' : 'zh'}>
                <AppText variant="heading">
                  {mode === 'en' ? name.en : chineseName}
                  {mode !== 'zh' && (
                    <AppText
                      variant="label"
                      color="foregroundMuted"
                    >{`  ${mode === 'en' ? chineseName : name.en}`}</AppText>
                  )}
                </AppText>
              </ParagraphView>
              <EntryText text={note} fullText={fullText} size="note" />
            </View>
          </View>
        );
      })}
    </View>
  );
}
