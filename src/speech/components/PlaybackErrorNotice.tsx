import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { IconButton } from '@/design-system/components/IconButton';
import { Touchable } from '@/design-system/components/Touchable';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';

import { usePlayback, useSpeechEngine } from '../SpeechContext';

interface PlaybackErrorNoticeProps {
  ownerId: string;
  onShowVoices: () => void;
}

export function PlaybackErrorNotice({
  ownerId,
  onShowVoices,
}: PlaybackErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation(['speech', 'common']);
  const { dismissError } = useSpeechEngine();
  const error = usePlayback((state) => (state.error?.ownerId === ownerId ? state.error : null));
  const title = error && t(`error.${error.kind}`);

  useAnnouncement(title);

  if (!error) return null;
  return (
    <View className="mx-3 mt-3 flex-row items-center rounded-md border border-goldOutline bg-goldSoft">
      <Touchable onPress={onShowVoices} className="flex-1 flex-row items-center gap-3 py-2 pl-3">
        <Icon name="volume-mute-outline" color="gold" />
        <View className="flex-1">
          <AppText role="alert" variant="barCaption" face="sansBold">
            {title}
          </AppText>
          <AppText variant="barCaption" color="foregroundMuted">
            {t(`errorHint.${error.kind}`, { language: t(`language.${error.language}`) })}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        color="foregroundMuted"
        label={t('common:dismiss')}
        onPress={dismissError}
      />
    </View>
  );
}
