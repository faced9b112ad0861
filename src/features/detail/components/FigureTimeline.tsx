import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Figure } from '@/catalog/types';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { EraLabel } from './EraLabel';
import { FigureText } from './FigureText';
import { useIsNarrow } from '../hooks/useIsNarrow';

const ERA_COLUMN_WIDTH = 80;

export function FigureTimeline({ figures }: { figures: readonly Figure[] }): ReactElement {
  const eraColumnWidth = ERA_COLUMN_WIDTH * Math.max(1, useTheme().textScale);
  const isNarrow = useIsNarrow();

  return (
    <View>
      {figures.map((figure, index) => {
        const { name, era } = figure;
        const eraLabel = era !== figures[index - 1]?.era && (
          <EraLabel era={era} isInline={isNarrow} />
        );
        return (
          <View key={name.hans} className="flex-row gap-2">
            {!isNarrow && <View style={{ width: eraColumnWidth }}>{eraLabel}</View>}
            <View className="w-2 items-center">
              <View className="absolute inset-y-0 w-px bg-outlineStrong" />
              <View className="mt-2 h-2 w-2 rounded-full bg-gold" />
            </View>
            <View className={clsx('flex-1 gap-0.5', index < figures.length - 1 && 'pb-5')}>
              {isNarrow && eraLabel}
              <FigureText figure={figure} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
