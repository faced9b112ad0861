import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import type { Couplet } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { Tag } from '@/design-system/components/Tag';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { CoupletLine } from './CoupletLine';
import { ParagraphView } from './ParagraphView';
import { createCoupletText } from '../domain/paragraphs';
import { useIsNarrow } from '../hooks/useIsNarrow';

export function CoupletCard({ couplet }: { couplet: Couplet }): ReactElement {
  const { t } = useTranslation('detail');
  const { mode, script } = useReadingPreferences();
  const isNarrow = useIsNarrow();
  const text = createCoupletText(couplet);

  const caption = (
    <View className={clsx('items-center gap-2', !isNarrow && 'flex-1')}>
      {mode !== 'zh' && (
        <ParagraphView text={text} language="en">
          <AppText variant="readingSecondary" color="foregroundMuted" className="text-center">
            {couplet.en}
          </AppText>
        </ParagraphView>
      )}
      <AppText variant="caption" color="foregroundSubtle" className="text-center">
        {t('couplet.readingOrder')}
      </AppText>
      <Tag label={t(`couplet.${couplet.provenance}`)} />
    </View>
  );

  return (
    <Card className="gap-4 p-4">
      <View className="w-full max-w-md flex-row-reverse items-center justify-evenly gap-4 self-center">
        <ParagraphView text={text} language="zh">
          <CoupletLine text={getChineseText(couplet.firstLine, script)} />
        </ParagraphView>
        {!isNarrow && caption}
        <ParagraphView text={text} language="zh">
          <CoupletLine text={getChineseText(couplet.secondLine, script)} />
        </ParagraphView>
      </View>
      {isNarrow && caption}
    </Card>
  );
}
