import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/design-system/components/BottomBar';
import { Button } from '@/design-system/components/Button';
import { Columns } from '@/design-system/components/Columns';
import { Screen } from '@/design-system/components/Screen';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useServices } from '@/platform/ServicesContext';
import { useUpdateUserData } from '@/user-data/hooks';

import { DetailLink } from './DetailLink';
import { Flashcard } from './Flashcard';
import { NextButton } from './NextButton';
import { PositionHeader } from './PositionHeader';
import { RoundProgress } from './RoundProgress';
import { reviewFlashcard } from '../domain/reviewFlashcard';
import { isQuestionAnswered } from '../domain/round';
import { useRound } from '../hooks/RoundContext';
import { useMasteredToggle } from '../hooks/useMasteredToggle';

const DOUBLE_TAP_INTERVAL_MS = 300;

export function FlashcardRound(): ReactElement {
  const { t } = useTranslation('academy');
  const { round, submitAnswer, advanceRound } = useRound();
  const surname = round.surnames[round.questionIndex]!;
  const { playHaptic } = useServices();
  const updateData = useUpdateUserData();
  const { isMastered, onToggle } = useMasteredToggle(surname.id);
  const [flipCount, setFlipCount] = useState(0);
  const footerPressedAtRef = useRef(-Infinity);
  const hasSeenBack = flipCount > 0;

  /** The second press of a double tap would skip this card's back, or grade the next card unseen. */
  function handleFooterPress(action: () => void): void {
    const now = performance.now();
    if (now - footerPressedAtRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    footerPressedAtRef.current = now;
    action();
  }

  function flipCard(): void {
    footerPressedAtRef.current = -Infinity;
    setFlipCount((count) => count + 1);
  }

  function showNextCard(): void {
    setFlipCount(0);
    advanceRound();
  }

  /** A card that is graded from its front shows its back before the round advances. */
  function gradeCard(isKnown: boolean): void {
    void updateData((data, now) => reviewFlashcard(data, { surnameId: surname.id, isKnown }, now));
    submitAnswer(isKnown);
    playHaptic(isKnown ? 'success' : 'selection');
    if (hasSeenBack) showNextCard();
    else setFlipCount(1);
  }

  const buttons = isQuestionAnswered(round) ? (
    <NextButton onPress={() => handleFooterPress(showNextCard)} />
  ) : (
    <Columns columnCount={2}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('flashcard.again')}
        onPress={() => handleFooterPress(() => gradeCard(false))}
        className="grow"
      />
      <Button
        icon="checkmark"
        label={t('flashcard.known')}
        onPress={() => handleFooterPress(() => gradeCard(true))}
        className="grow"
      />
    </Columns>
  );

  return (
    <Screen
      header={<PositionHeader />}
      footer={<BottomBar className="px-4 py-3">{buttons}</BottomBar>}
    >
      <RoundProgress />
      {/* The key resets the scroll offset, and shows the next front without turning its back. */}
      <ScrollContent key={surname.id}>
        <View className="-mb-2 grow gap-2">
          <Flashcard surname={surname} isFlipped={flipCount % 2 === 1} onFlip={flipCard} />
          <View className="flex-row flex-wrap justify-between gap-x-4">
            <Button
              variant="text"
              icon={isMastered ? 'ribbon' : 'ribbon-outline'}
              label={t(isMastered ? 'flashcard.unmarkMastered' : 'flashcard.markMastered')}
              onPress={onToggle}
            />
            {hasSeenBack && <DetailLink surname={surname} />}
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
