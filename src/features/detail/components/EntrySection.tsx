import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SurnameDetail } from '@/catalog/types';
import { Callout } from '@/design-system/components/Callout';
import type { UiLanguage } from '@/i18n/languages';

import { Caption } from './Caption';
import { ClanNames } from './ClanNames';
import { CoupletCard } from './CoupletCard';
import { DistributionCard } from './DistributionCard';
import { EntryText } from './EntryText';
import { FigureTimeline } from './FigureTimeline';
import { SectionHeading } from './SectionHeading';
import { SourceList } from './SourceList';
import { listMissingSections, listSections, type SectionName } from '../domain/sections';
import type { SectionScroll } from '../hooks/useSectionScroll';

interface EntrySectionsProps {
  detail: SurnameDetail;
  registerSection: SectionScroll['registerSection'];
}

export const EntrySections = memo(function EntrySections({
  detail,
  registerSection,
}: EntrySectionsProps): ReactElement {
  const { t } = useTranslation(['detail', 'common']);
  const missingSections = listMissingSections(detail);

  function formatMissingSections(lng: UiLanguage): string {
    const topics = missingSections
      .map((name) => t(`missingTopic.${name}`, { lng }))
      .join(t('common:listSeparator', { lng }));
    return t('nothingRecorded', { lng, topics });
  }

  const contents: Record<SectionName, ReactNode> = {
    origins: (
      <>
        {detail.origins.map((text, index) => (
          <EntryText key={index} text={text} />
        ))}
        <View className="border-l-2 border-goldOutline pl-3">
          <EntryText text={detail.trivia} size="note" />
        </View>
      </>
    ),
    clanNames: <ClanNames clanNames={detail.clanNames} />,
    migration: detail.migration.map((text, index) => <EntryText key={index} text={text} />),
    figures: <FigureTimeline figures={detail.figures} />,
    distribution: <DistributionCard detail={detail} />,
    couplets: (
      <>
        {detail.couplets.map((couplet, index) => (
          <CoupletCard key={index} couplet={couplet} />
        ))}
        <Callout title={t('culturalNote')} tag={t('referenceOnly')}>
          <EntryText text={detail.culturalNote} size="note" />
        </Callout>
      </>
    ),
    sources: (
      <>
        {missingSections.length > 0 && <Caption formatMessage={formatMissingSections} />}
        <SourceList sourceIds={detail.sources} />
      </>
    ),
  };

  return (
    <>
      {listSections(detail).map((name) => (
        <View
          key={name}
          ref={(view) => registerSection(name, view)}
          collapsable={false}
          className="gap-4 pt-1"
        >
          <SectionHeading name={name} />
          {contents[name]}
        </View>
      ))}
    </>
  );
});
