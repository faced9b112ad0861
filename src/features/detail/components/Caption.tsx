import type { ReactElement } from 'react';

import { AppText } from '@/design-system/components/AppText';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { MessageView, type MessageViewProps } from './MessageView';

export function Caption({ formatMessage }: Pick<MessageViewProps, 'formatMessage'>): ReactElement {
  const { uiLanguage } = useReadingPreferences();
  return (
    <MessageView formatMessage={formatMessage}>
      <AppText variant="caption" color="foregroundSubtle">
        {formatMessage(uiLanguage)}
      </AppText>
    </MessageView>
  );
}
