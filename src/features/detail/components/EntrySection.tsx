import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SurnameDetail } from '@/catalog/types';

import { ClanNames } from './ClanNames';
import { CoupletCard } from './CoupletCard';
import { CulturalNote } from './CulturalNote';
import { DistributionCard } from './DistributionCard';
import { EntryText } from './EntryText';
import { FigureTimeline } from './FigureTimeline';
import { SectionHeading } from './SectionHeading';
import { SourceList } from './SourceList';
import type { SectionName } from '../domain/sections';
import type { SectionScroll } from '../hooks/useSectionScroll';

const SECTION_RENDERERS: Record<SectionName, (detail: SurnameDetail) => ReactNode> = {
  origins: ({ origins, trivia }) => (
    <>
      {origins.map((text, index) => (
        <EntryText key={index} text={text} />
      ))}
      <View className="border-l-2 border-goldOutline pl-3">
        <EntryText text={trivia} size="note" />
      </View>
    </>
  ),
  clanNames: ({ clanNames }) => <ClanNames clanNames={clanNames} />,
  migration: ({ migration }) =>
    migration.map((text, index) => <EntryText key={index} text={text} />),
  figures: ({ figures }) => <FigureTimeline figures={figures} />,
  distribution: (detail) => <DistributionCard detail={detail} />,
  couplets: ({ couplets, culturalNote }) => (
    <>
      {couplets.map((couplet, index) => (
        <CoupletCard key={index} couplet={couplet} />
      ))}
      <CulturalNote text={culturalNote} />
    </>
  ),
  sources: (detail) => <SourceList detail={detail} />,
};

interface EntrySectionProps {
  name: SectionName;
  detail: SurnameDetail;
  registerSection: SectionScroll['registerSection'];
}

export const EntrySection = memo(function EntrySection({
  name,
  detail,
  registerSection,
}: EntrySectionProps): ReactElement {
  return (
    <View ref={(view) => registerSection(name, view)} collapsable={false} className="gap-4 pt-1">
      <SectionHeading name={name} />
      {SECTION_RENDERERS[name](detail)}
    </View>
  );
});
