import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { VirtualList } from '@/design-system/components/VirtualList';
import { SCREEN_PADDING } from '@/design-system/tokens/layout';

import { MatchSummary } from './MatchSummary';
import { SuggestionCard } from './SuggestionCard';
import { DEFAULT_CRITERIA, type NameCriteria } from '../domain/criteria';
import type { FullName, GivenName, NameList } from '../domain/types';
import { useCandidates } from '../hooks/useCandidates';

interface CandidateListProps {
  list: NameList;
  surname: Surname;
  /** While it is `null`, only `header` renders. */
  criteria: NameCriteria | null;
  /** The form, when it scrolls with the list. */
  header?: ReactElement;
  onChangeCriteria: (criteria: NameCriteria) => void;
  onShare: (name: FullName) => void;
}

export function CandidateList({
  list,
  surname,
  criteria,
  header,
  onChangeCriteria,
  onShare,
}: CandidateListProps): ReactElement {
  const { t } = useTranslation('naming');
  const { candidates, matchCount, showNextPage } = useCandidates(list, surname, criteria);
  const listRef = useRef<FlashListRef<GivenName>>(null);

  // With a header, scrolling would move the control that the user is editing.
  const hasHeader = header !== undefined;
  useEffect(() => {
    if (!hasHeader) listRef.current?.scrollToTop();
  }, [hasHeader, surname, criteria]);

  return (
    <View className="flex-1">
      <VirtualList
        ref={listRef}
        // On iOS, this also scrolls the focused field of the header above the keyboard.
        automaticallyAdjustKeyboardInsets
        data={candidates}
        keyExtractor={({ hanzi }) => hanzi}
        renderItem={({ item: givenName }) => (
          <View className="pb-3">
            <SuggestionCard name={{ surname, givenName }} onShare={onShare} />
          </View>
        )}
        contentContainerStyle={{ padding: SCREEN_PADDING }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {header}
            {criteria && (
              <MatchSummary
                matchCount={matchCount}
                onReset={() => onChangeCriteria(DEFAULT_CRITERIA)}
              />
            )}
          </View>
        }
        ListFooterComponent={
          matchCount > 0 ? (
            <View className="gap-4 pt-1">
              {candidates.length < matchCount && (
                <Button variant="secondary" label={t('more')} onPress={showNextPage} />
              )}
              <AppText variant="caption" color="foregroundSubtle" className="px-1">
                {t('disclaimer')}
              </AppText>
            </View>
          ) : null
        }
      />
    </View>
  );
}
