import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/design-system/components/Icon';
import { RowContent } from '@/design-system/components/RowContent';
import { Touchable } from '@/design-system/components/Touchable';
import type { Accent } from '@/design-system/tokens/colors';

import { GuideTopicTips } from './GuideTopicTips';
import type { GuideTopic } from '../domain/guideTopics';

interface GuideTopicRowProps {
  topic: GuideTopic;
  tint: Accent;
}

export function GuideTopicRow({ topic, tint }: GuideTopicRowProps): ReactElement {
  const { t } = useTranslation('usageGuide');
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`topic.${topic.name}.title`);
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
      {isExpanded && <GuideTopicTips topic={topic} />}
    </>
  );
}
