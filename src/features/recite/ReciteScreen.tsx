import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeferredMount } from '@/design-system/components/DeferredMount';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import type { ScreenProps } from '@/routes/params';
import { useReadingPreferences } from '@/user-data/readingPreferences';
import { CLASSIC_LINE_COUNT } from '@/user-data/settings';

import { LineList } from './components/LineList';
import { MarkList } from './components/MarkList';
import { MemoriseOptions } from './components/MemoriseOptions';
import { PlaybackBar } from './components/PlaybackBar';
import { SheetButton } from './components/SheetButton';
import { useReciteController } from './hooks/useReciteController';

export function ReciteScreen({ route }: ScreenProps<'Recite'>): ReactElement {
  const { t } = useTranslation('recite');
  const controller = useReciteController(route.params);
  const { mode } = useReadingPreferences();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={
            mode === 'en' ? t('classicTitle') : t('subtitle', { lineCount: CLASSIC_LINE_COUNT })
          }
          actions={
            <>
              <SheetButton icon="eye-off-outline" title={t('memorise.title')}>
                {() => <MemoriseOptions controller={controller} />}
              </SheetButton>
              <SheetButton icon="ellipse-outline" color="red" title={t('marks.title')}>
                {(closeSheet) => <MarkList controller={controller} onSelect={closeSheet} />}
              </SheetButton>
            </>
          }
        />
      }
      footer={<PlaybackBar controller={controller} />}
    >
      <DeferredMount>
        <LineList controller={controller} />
      </DeferredMount>
    </Screen>
  );
}
