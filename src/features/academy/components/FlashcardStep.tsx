import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { Button } from '@/design-system/components/Button';
import { Columns } from '@/design-system/components/Columns';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useServices } from '@/platform/ServicesContext';
import { useUpdateUserData } from '@/user-data/hooks';

import { DetailLink } from './DetailLink';
import { Flashcard } from './Flashcard';
import { RoundFrame } from './RoundFrame';
import { reviewFlashcard } from '../domain/reviewFlashcard';
import { useMasteredToggle } from '../hooks/useMasteredToggle';
import type { RoundController } from '../hooks/useRound';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface FlashcardStepProps {
  surname: Surname;
  controller: RoundController;
}

export function FlashcardStep({ surname, controller }: FlashcardStepProps): ReactElement {
  const { t } = useTranslation('academy');
  const { playHaptic } = useServices();
  const updateData = useUpdateUserData();
  const { isMastered, onToggle } = useMasteredToggle(surname.id);
  const [flipCount, setFlipCount] = useState(0);
  const [mountedAt] = useState(() => performance.now());
  const hasSeenBack = flipCount > 0;

  /** The second press of a double tap on the previous card's footer lands on this card's footer. */
  function isDoubleTap(): boolean {
    const hasPreviousCard = controller.round.questionIndex > 0;
    return (
      hasPreviousCard && !hasSeenBack && performance.now() - mountedAt < DOUBLE_TAP_INTERVAL_MS
    );
  }

  function flipCard(): void {
    setFlipCount(flipCount + 1);
  }

  /** A card that is graded from its front shows its back before the round advances. */
  function gradeCard(isKnown: boolean): void {
    if (isDoubleTap()) return;
    void updateData((data, now) => reviewFlashcard(data, { surnameId: surname.id, isKnown }, now));
    controller.submitAnswer(isKnown);
    playHaptic(isKnown ? 'success' : 'selection');
    if (hasSeenBack) controller.advanceRound();
    else flipCard();
  }

  return (
    <RoundFrame
      controller={controller}
      answerButtons={
        <Columns columnCount={2}>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('flashcard.again')}
            onPress={() => gradeCard(false)}
            className="grow"
          />
          <Button
            icon="checkmark"
            label={t('flashcard.known')}
            onPress={() => gradeCard(true)}
            className="grow"
          />
        </Columns>
      }
    >
      <ScrollContent>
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
    </RoundFrame>
  );
}
