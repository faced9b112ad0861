import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCell } from '@/design-system/components/CharacterCell';
import { Touchable } from '@/design-system/components/Touchable';

import type { TracerProps } from './phaseProps';

const CHARACTER_SIZE = 28;

/** Switches between the characters of a compound surname. */
export function CharacterSelector({ state, dispatch }: TracerProps): ReactElement {
  const { t } = useTranslation('tracer');
  return (
    <View role="radiogroup" aria-label={t('character')} className="flex-row gap-1">
      {state.characters.map(({ character }, characterIndex) => {
        const isSelected = characterIndex === state.characterIndex;
        return (
          <Touchable
            key={characterIndex}
            role="radio"
            aria-checked={isSelected}
            onPress={() => dispatch({ type: 'watchCharacter', characterIndex })}
            className={clsx(
              'items-center justify-center rounded-full border',
              isSelected ? 'border-foreground bg-foreground' : 'border-outline bg-card',
            )}
          >
            <CharacterCell
              character={character}
              size={CHARACTER_SIZE}
              color={isSelected ? 'card' : 'foreground'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
