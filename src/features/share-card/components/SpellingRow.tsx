import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionRow } from '@/design-system/components/ActionRow';
import { Button } from '@/design-system/components/Button';
import { CharacterCounter } from '@/design-system/components/CharacterCounter';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Sheet } from '@/design-system/components/Sheet';
import { SheetTextField } from '@/design-system/components/SheetTextField';
import { countCharacters } from '@/user-data/records';
import { MAX_SPELLING_LENGTH } from '@/user-data/settings';

import { normalizeSpelling } from '../domain/familySpelling';

interface SpellingRowProps {
  /** At least one spelling. */
  knownSpellings: readonly string[];
  /** Empty when the card has no family spelling. */
  value: string;
  onChange: (spelling: string) => void;
}

/** Opens a sheet in which the user picks a known spelling or types their own. */
export function SpellingRow({ knownSpellings, value, onChange }: SpellingRowProps): ReactElement {
  const { t } = useTranslation('shareCard');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draft, setDraft] = useState(value);
  const [hasLengthError, setHasLengthError] = useState(false);

  function changeDraft(text: string): void {
    setDraft(normalizeSpelling(text));
    setHasLengthError(false);
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(false);
  }

  function applySpelling(spelling: string): void {
    const isTooLong = countCharacters(spelling) > MAX_SPELLING_LENGTH;
    setHasLengthError(isTooLong);
    if (isTooLong) return;
    setDraft(spelling);
    onChange(spelling);
    closeSheet();
  }

  return (
    <>
      <RowGroup>
        <ActionRow
          icon="text-outline"
          label={t('spelling.title')}
          valueText={value || t('spelling.none')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet title={t('spelling.title')} isOpen={isSheetOpen} onClose={closeSheet}>
        <ChipGroup
          label={t('spelling.title')}
          options={knownSpellings.map((spelling) => ({ value: spelling, label: spelling }))}
          value={value}
          onChange={applySpelling}
        />
        <SheetTextField
          label={t('spelling.field')}
          placeholder={t('spelling.placeholder', { spelling: knownSpellings[0]! })}
          initialText={draft}
          errorMessage={hasLengthError ? t('spelling.tooLong', { max: MAX_SPELLING_LENGTH }) : null}
          counter={<CharacterCounter count={countCharacters(draft)} max={MAX_SPELLING_LENGTH} />}
          onChangeText={changeDraft}
          onSubmit={() => applySpelling(draft)}
        />
        <Button
          label={t('spelling.apply')}
          disabled={draft === ''}
          onPress={() => applySpelling(draft)}
        />
        {value !== '' && (
          <Button variant="text" label={t('spelling.remove')} onPress={() => applySpelling('')} />
        )}
      </Sheet>
    </>
  );
}
