import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';

import type { GuideTopic } from '../domain/guideTopics';

export function GuideTopicTips({ topic }: { topic: GuideTopic }): ReactElement {
  const { t } = useTranslation('usageGuide');
  const linkTo = useLinkTo();
  const tips = t(`topic.${topic.name}.tips`).split('\n');
  return (
    <View className="grow gap-3 px-4 pb-4">
      {tips.map((tip) => (
        <View key={tip} className="border-l-2 border-goldOutline pl-3">
          <AppText color="foregroundMuted">{tip}</AppText>
        </View>
      ))}
      <Button
        variant="secondary"
        label={t('openTopic')}
        aria-label={`${t('openTopic')}, ${t(`topic.${topic.name}.title`)}`}
        onPress={() => linkTo(topic.path)}
        className="mt-auto self-start"
      />
    </View>
  );
}
