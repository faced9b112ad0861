import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { VirtualList } from '@/design-system/components/VirtualList';
import { SCREEN_PADDING } from '@/design-system/tokens/layout';

import type { CriteriaProps } from './criteriaProps';
import { MatchSummary } from './MatchSummary';
import { SuggestionCard } from './SuggestionCard';
import { DEFAULT_CRITERIA } from '../domain/criteria';
import type { FullName, GivenName, NameList } from '../domain/types';
import { useCandidates } from '../hooks/useCandidates';

interface CandidateListProps extends CriteriaProps {
  list: NameList;
  /** The form, when it scrolls with the list. */
  header?: ReactElement;
  onShare: (name: FullName) => void;
}

export function CandidateList({
  list,
  surname,
  criteria,
  onChange,
  header,
  onShare,
}: CandidateListProps): ReactElement {
  const { t } = useTranslation('naming');
  const deferredCriteria = useDeferredValue(criteria);
  const { candidates, matchCount, showNextPage } = useCandidates(list, surname, deferredCriteria);
  // The cards mount after the first frame, so that the screen transition does not wait for them.
  const canRenderCards = useDeferredValue(true, false);
  const listRef = useRef<FlashListRef<GivenName>>(null);

  // With a header, scrolling would move the control that the user is editing.
  const hasHeader = header !== undefined;
  useEffect(() => {
    if (!hasHeader) listRef.current?.scrollToTop();
  }, [hasHeader, surname, deferredCriteria]);

  // With a stable renderItem, FlashList skips the cards when only the header changes.
  const renderCandidate = useCallback(
    ({ item: givenName }: { item: GivenName }) => (
      <View className="pb-3">
        <SuggestionCard name={{ surname, givenName }} onShare={onShare} />
      </View>
    ),
    [surname, onShare],
  );

  return (
    <View className="flex-1">
      <VirtualList
        ref={listRef}
        // On iOS, this also scrolls the focused field of the header above the keyboard.
        automaticallyAdjustKeyboardInsets
        data={canRenderCards ? candidates : []}
        keyExtractor={({ hanzi }) => hanzi}
        renderItem={renderCandidate}
        contentContainerStyle={{ padding: SCREEN_PADDING }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {header}
            <MatchSummary matchCount={matchCount} onReset={() => onChange(DEFAULT_CRITERIA)} />
          </View>
        }
        ListFooterComponent={
          canRenderCards ? (
            <View className="gap-4 pt-1">
              {candidates.length < matchCount && (
                <Button variant="secondary" label={t('more')} onPress={showNextPage} />
              )}
              {matchCount > 0 && (
                <AppText variant="caption" color="foregroundSubtle" className="px-1">
                  {t('disclaimer')}
                </AppText>
              )}
            </View>
          ) : null
        }
      />
    </View>
  );
}
