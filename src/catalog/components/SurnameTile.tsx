import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { getCharacters, getHomographQualifier, getSurnameLabel } from '../surnameText';
import type { SurnameItemProps } from './surnameItem';

interface SurnameTileProps extends SurnameItemProps {
  /** True when the tile is inside a card, which inverts its background. */
  isInset?: boolean;
}

export const SurnameTile = memo(function SurnameTile({
  surname,
  onPress,
  isInset = false,
}: SurnameTileProps): ReactElement {
  const { script, phoneticSystem } = useReadingPreferences();
  const caption =
    (phoneticSystem ? surname[phoneticSystem] : '') +
    (getHomographQualifier(surname, script) ?? '');
  return (
    <Touchable
      aria-label={getSurnameLabel(surname, script)}
      onPress={() => onPress(surname)}
      className={clsx(
        'grow items-center justify-center rounded-sm border border-outline px-0.5 py-1.5',
        isInset ? 'bg-background' : 'bg-card',
      )}
    >
      <AppText variant="character" className="text-center">
        {getCharacters(surname, script)}
      </AppText>
      {caption !== '' && (
        <AppText variant="barCaption" color="foregroundSubtle" className="text-center">
          {caption}
        </AppText>
      )}
    </Touchable>
  );
});
