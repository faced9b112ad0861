import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useDetail } from '@/catalog/queries';
import type { Surname, SurnameDetail } from '@/catalog/types';
import { LoadingIndicator } from '@/design-system/components/LoadingIndicator';
import { QueryContent } from '@/design-system/components/QueryContent';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useTheme } from '@/design-system/theme/ThemeContext';

import { EntrySections } from './EntrySections';
import { KeyFacts } from './KeyFacts';
import { NeighbourLinks } from './NeighbourLinks';
import { NoteCard } from './NoteCard';
import { ParagraphProvider } from './ParagraphProvider';
import { SectionLinks } from './SectionLinks';
import { SpellingList } from './SpellingList';
import { SurnameSummary } from './SurnameSummary';
import type { Neighbours } from '../domain/findNeighbours';
import { listSections } from '../domain/sections';
import { useHighlightScroll } from '../hooks/useHighlightScroll';
import type { ReadAloud } from '../hooks/useReadAloud';
import { useSectionScroll } from '../hooks/useSectionScroll';

const SCROLL_EVENT_INTERVAL_MS = 64;
const SIDEBAR_MIN_WINDOW_WIDTH = 1000;

interface EntryViewProps {
  surname: Surname;
  neighbours: Neighbours;
  readAloud: ReadAloud;
  onShowSurname: (surname: Surname) => void;
}

export function EntryView({
  surname,
  neighbours,
  readAloud,
  onShowSurname,
}: EntryViewProps): ReactElement {
  const { t } = useTranslation('detail');
  const detailQuery = useDetail(surname.id);
  // The first frame has only the summary. The sections follow in an interruptible render.
  const detail = useDeferredValue<SurnameDetail | null>(detailQuery.data ?? null, null);
  const sections = detail ? listSections(detail) : [];
  const {
    scrollViewRef,
    activeSection,
    registerSection,
    measureSections,
    updateActiveSection,
    scrollToSection,
  } = useSectionScroll(sections);
  const { viewportRef, contentStartRef, handleDragStart, handleDragEnd, scrollIntoView } =
    useHighlightScroll(scrollViewRef);

  const hasSidebar =
    useWindowDimensions().width / Math.max(1, useTheme().textScale) >= SIDEBAR_MIN_WINDOW_WIDTH;

  const overview = (
    <View className="gap-3">
      <SurnameSummary surname={surname} isInSidebar={hasSidebar} />
      <KeyFacts surname={surname} />
      {detail && <SpellingList surnameId={surname.id} detail={detail} />}
      <NoteCard surnameId={surname.id} />
    </View>
  );

  return (
    <ParagraphProvider readAloud={readAloud} scrollIntoView={scrollIntoView}>
      <View className="flex-1 flex-row">
        {hasSidebar && (
          <View className="w-1/3 border-r border-outline">
            <ScrollContent>{overview}</ScrollContent>
          </View>
        )}
        <View className="flex-1">
          {!detailQuery.isError && (
            <SectionLinks
              sections={sections}
              activeSection={activeSection}
              onSelect={scrollToSection}
            />
          )}
          <View ref={viewportRef} collapsable={false} className="flex-1">
            <ScrollContent
              ref={scrollViewRef}
              onContentSizeChange={measureSections}
              onScroll={updateActiveSection}
              onScrollBeginDrag={handleDragStart}
              onScrollEndDrag={handleDragEnd}
              scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            >
              <View ref={contentStartRef} collapsable={false}>
                {!hasSidebar && overview}
              </View>
              <QueryContent query={detailQuery} errorTitle={t('unavailable')}>
                {() =>
                  detail ? (
                    <EntrySections detail={detail} registerSection={registerSection} />
                  ) : (
                    <LoadingIndicator />
                  )
                }
              </QueryContent>
              <NeighbourLinks neighbours={neighbours} onSelect={onShowSurname} />
            </ScrollContent>
          </View>
        </View>
      </View>
    </ParagraphProvider>
  );
}
