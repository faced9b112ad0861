import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { Icon } from '@/design-system/components/Icon';
import { RowContent } from '@/design-system/components/RowContent';
import { Touchable } from '@/design-system/components/Touchable';
import type { Accent } from '@/design-system/tokens/colors';

import type { GuideTopic } from '../domain/guideTopics';

interface GuideTopicRowProps {
  topic: GuideTopic;
  tint: Accent;
}

export function GuideTopicRow({ topic, tint }: GuideTopicRowProps): ReactElement {
  const { t } = useTranslation('usageGuide');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`topic.${topic.name}.title`);
  const tips = t(`topic.${topic.name}.tips`).split('\n');

  function openDestination(): void {
    const { name, params } = topic.destination;
    navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
  }

  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent icon={topic.icon} tint={tint} label={title}>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size="small"
            color="foregroundSubtle"
          />
        </RowContent>
      </Touchable>
      {isExpanded && (
        <View className="gap-3 px-4 pb-4">
          {tips.map((tip) => (
            <View key={tip} className="border-l-2 border-goldOutline pl-3">
              <AppText color="foregroundMuted">{tip}</AppText>
            </View>
          ))}
          <Button
            variant="secondary"
            label={t('openTopic')}
            aria-label={`${t('openTopic')}, ${title}`}
            onPress={openDestination}
            className="self-start"
          />
        </View>
      )}
    </>
  );
}
