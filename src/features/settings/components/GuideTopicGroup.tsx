import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/design-system/components/Card';
import { Columns } from '@/design-system/components/Columns';
import { Overline } from '@/design-system/components/Overline';
import { RowContent } from '@/design-system/components/RowContent';
import { RowGroup } from '@/design-system/components/RowGroup';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';

import { GuideTopicRow } from './GuideTopicRow';
import { GuideTopicTips } from './GuideTopicTips';
import type { GuideGroup } from '../domain/guideTopics';

/** Collapsible rows in a narrow window, and a grid of expanded cards in a wide one. */
export function GuideTopicGroup({ group }: { group: GuideGroup }): ReactElement {
  const { t } = useTranslation('usageGuide');
  const { isWide } = useWindowLayout();
  const { name, tint, topics } = group;

  if (!isWide) {
    return (
      <RowGroup title={t(`group.${name}`)}>
        {topics.map((topic) => (
          <GuideTopicRow key={topic.name} topic={topic} tint={tint} />
        ))}
      </RowGroup>
    );
  }
  return (
    <View className="gap-2">
      <Overline title={t(`group.${name}`)} />
      <Columns columnCount={2}>
        {topics.map((topic) => (
          <Card key={topic.name} className="grow">
            <RowContent icon={topic.icon} tint={tint} label={t(`topic.${topic.name}.title`)} />
            <GuideTopicTips topic={topic} />
          </Card>
        ))}
      </Columns>
    </View>
  );
}
