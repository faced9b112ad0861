import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDailyPick } from '@/catalog/dailyPick';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useToday } from '@/platform/useToday';
import { useSetting } from '@/user-data/hooks';

import { GuideTopicGroup } from './components/GuideTopicGroup';
import { listGuideGroups } from './domain/guideTopics';

export function UsageGuideScreen(): ReactElement {
  const { t } = useTranslation(['usageGuide', 'settings']);
  const today = useToday();
  const exampleSurnameId = useSetting('mySurnameId') ?? selectDailyPick(today).surname.id;
  const groups = listGuideGroups(exampleSurnameId);
  // The first commit has only the group that is on screen.
  const renderedGroupCount = useDeferredValue(groups.length, 1);
  return (
    <Screen
      header={<ScreenHeader title={t('settings:guide.UsageGuide')} subtitle={t('subtitle')} />}
    >
      <ScrollContent isWide>
        {groups.slice(0, renderedGroupCount).map((group) => (
          <GuideTopicGroup key={group.name} group={group} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
