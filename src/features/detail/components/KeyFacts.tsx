import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { CARD_CLASS_NAME } from '@/design-system/components/Card';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import type { UiLanguage } from '@/i18n/languages';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { MessageView } from './MessageView';
import { listKeyFacts } from '../domain/listKeyFacts';

export function KeyFacts({ surname }: { surname: Surname }): ReactElement {
  const { t, i18n } = useTranslation('common');
  const { script, uiLanguage } = useReadingPreferences();
  const isCompact = useIsCompact();

  function formatFacts(lng: UiLanguage): string {
    return listKeyFacts(i18n, surname, script, lng)
      .map(({ value, caption }) => `${value} ${caption}`)
      .join(t('listSeparator', { lng }));
  }

  return (
    <MessageView
      formatMessage={formatFacts}
      className={clsx(CARD_CLASS_NAME, 'flex-row gap-y-3 py-2.5', isCompact && 'flex-wrap')}
    >
      {listKeyFacts(i18n, surname, script, uiLanguage).map(({ value, caption, color }, index) => (
        <View
          key={index}
          className={clsx(
            'items-center border-outline px-1.5',
            isCompact ? 'w-1/2' : 'grow',
            !isCompact && index < 2 && 'shrink',
            (isCompact ? index % 2 === 1 : index > 0) && 'border-l',
          )}
        >
          <AppText variant="heading" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="foregroundMuted" className="text-center">
            {caption}
          </AppText>
        </View>
      ))}
    </MessageView>
  );
}
