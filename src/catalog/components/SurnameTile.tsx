import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { getCharacters, getHomographQualifier, getSurnameLabel } from '../surnameText';
import type { SurnameItemProps } from './surnameItem';

const VARIANT_CLASS_NAMES = {
  small: 'bg-card py-1.5',
  /** A small tile inside a card. */
  inset: 'bg-background py-1.5',
  medium: 'bg-card py-3.5',
  large: 'bg-card py-4',
};
/** A style, because NativeWind adds a component around each text that has a className. */
const CENTERED_TEXT: TextStyle = { textAlign: 'center' };

export interface SurnameTileProps extends SurnameItemProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  className?: string;
}

export const SurnameTile = memo(function SurnameTile({
  surname,
  onPress,
  variant = 'small',
  className,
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
        'grow items-center justify-center rounded-sm border border-outline px-0.5',
        VARIANT_CLASS_NAMES[variant],
        className,
      )}
    >
      <AppText variant={variant === 'large' ? 'characterLarge' : 'character'} style={CENTERED_TEXT}>
        {getCharacters(surname, script)}
      </AppText>
      {caption !== '' && (
        <AppText variant="barCaption" color="foregroundSubtle" style={CENTERED_TEXT}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
});
