import { clsx } from 'clsx';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useDetail } from '@/catalog/queries';
import type { Surname, SurnameDetail } from '@/catalog/types';
import { DeferredMount } from '@/design-system/components/DeferredMount';
import { LoadingIndicator } from '@/design-system/components/LoadingIndicator';
import { QueryContent } from '@/design-system/components/QueryContent';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { Dimension } from '@/routes/dimensions';

import { EntrySection } from './EntrySection';
import { KeyFacts } from './KeyFacts';
import { NeighbourLinks } from './NeighbourLinks';
import { NoteCard } from './NoteCard';
import { ParagraphProvider } from './ParagraphProvider';
import { SectionLinks } from './SectionLinks';
import { SpellingList } from './SpellingList';
import { SurnameSummary } from './SurnameSummary';
import { useHighlightScroll } from '../hooks/useHighlightScroll';
import type { ReadAloud } from '../hooks/useReadAloud';
import { useRecordRead } from '../hooks/useRecordRead';
import { useRenderedSections } from '../hooks/useRenderedSections';
import { useSectionScroll } from '../hooks/useSectionScroll';

const SCROLL_EVENT_INTERVAL_MS = 64;
const SIDEBAR_MIN_WINDOW_WIDTH = 1000;

interface EntryViewProps {
  surname: Surname;
  dimension: Dimension | undefined;
  readAloud: ReadAloud;
  onShowSurname: (surname: Surname) => void;
}

export function EntryView({
  surname,
  dimension,
  readAloud,
  onShowSurname,
}: EntryViewProps): ReactElement {
  const { t } = useTranslation('detail');
  const detailQuery = useDetail(surname.id);
  // The first commit has only the summary, even when the detail is cached.
  const detail = useDeferredValue<SurnameDetail | null>(detailQuery.data ?? null, null);
  const { sections, isComplete } = useRenderedSections(detail);
  const {
    scrollViewRef,
    activeSection,
    registerSection,
    measureSections,
    updateActiveSection,
    scrollToSection,
    resumeTracking,
  } = useSectionScroll(sections);
  const { viewportRef, contentStartRef, handleDragStart, handleDragEnd, scrollIntoView } =
    useHighlightScroll(scrollViewRef);
  useRecordRead(surname.id, dimension);

  const hasSidebar =
    useWindowDimensions().width / Math.max(1, useTheme().textScale) >= SIDEBAR_MIN_WINDOW_WIDTH;

  const overview = (
    <View className="gap-3">
      <SurnameSummary surname={surname} isInSidebar={hasSidebar} />
      <DeferredMount>
        <KeyFacts surname={surname} />
      </DeferredMount>
      {detail && <SpellingList detail={detail} />}
      {(detail !== null || detailQuery.isError) && <NoteCard surnameId={surname.id} />}
    </View>
  );

  return (
    <ParagraphProvider detail={detail} readAloud={readAloud} scrollIntoView={scrollIntoView}>
      <View className="flex-1 flex-row">
        {hasSidebar && (
          <View className="w-1/3 border-r border-outline">
            <ScrollContent>{overview}</ScrollContent>
          </View>
        )}
        <View className="flex-1">
          {!detailQuery.isError && (
            <View className="border-b border-outline">
              {isComplete ? (
                <SectionLinks
                  sections={sections}
                  activeSection={activeSection}
                  onSelect={scrollToSection}
                />
              ) : (
                <View className="h-touch" />
              )}
            </View>
          )}
          <View ref={viewportRef} collapsable={false} className="flex-1">
            <ScrollContent
              ref={scrollViewRef}
              onContentSizeChange={measureSections}
              onScroll={updateActiveSection}
              onScrollBeginDrag={() => {
                handleDragStart();
                resumeTracking();
              }}
              onScrollEndDrag={handleDragEnd}
              scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            >
              <View
                ref={contentStartRef}
                collapsable={false}
                className={clsx(hasSidebar && 'absolute')}
              >
                {!hasSidebar && overview}
              </View>
              {detail &&
                sections.map((name) => (
                  <EntrySection
                    key={name}
                    name={name}
                    detail={detail}
                    registerSection={registerSection}
                  />
                ))}
              {!detail && (
                <DeferredMount>
                  <QueryContent query={detailQuery} errorTitle={t('unavailable')}>
                    {() => <LoadingIndicator />}
                  </QueryContent>
                </DeferredMount>
              )}
              {(isComplete || detailQuery.isError) && (
                <NeighbourLinks surname={surname} dimension={dimension} onSelect={onShowSurname} />
              )}
            </ScrollContent>
          </View>
        </View>
      </View>
    </ParagraphProvider>
  );
}
