import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDailyPick } from '@/catalog/dailyPick';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useToday } from '@/platform/useToday';
import { useSetting } from '@/user-data/hooks';

import { GuideTopicRow } from './components/GuideTopicRow';
import { listGuideGroups } from './domain/guideTopics';

export function UsageGuideScreen(): ReactElement {
  const { t } = useTranslation(['usageGuide', 'settings']);
  const today = useToday();
  const exampleSurnameId = useSetting('mySurnameId') ?? selectDailyPick(today).surname.id;
  return (
    <Screen
      header={<ScreenHeader title={t('settings:guide.UsageGuide')} subtitle={t('subtitle')} />}
    >
      <ScrollContent>
        {listGuideGroups(exampleSurnameId).map(({ name, tint, topics }) => (
          <RowGroup key={name} title={t(`group.${name}`)}>
            {topics.map((topic) => (
              <GuideTopicRow key={topic.name} topic={topic} tint={tint} />
            ))}
          </RowGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
