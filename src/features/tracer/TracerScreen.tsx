import { useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGlyph } from '@/catalog/queries';
import { getSurname } from '@/catalog/surnames';
import { getCharacters } from '@/catalog/surnameText';
import { Button } from '@/design-system/components/Button';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import { Tag } from '@/design-system/components/Tag';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { ScreenProps } from '@/routes/params';

import { TracePhase } from './components/TracePhase';
import { TracerResult } from './components/TracerResult';
import { WatchPhase } from './components/WatchPhase';
import { createTracerState, reduceTracerState } from './domain/tracerState';

export function TracerScreen({ route }: ScreenProps<'Tracer'>): ReactElement {
  const { t } = useTranslation('tracer');
  const { script } = useTheme();
  const surname = getSurname(route.params.surnameId);
  const [characters, setCharacters] = useState([...getCharacters(surname, script)]);
  const [state, dispatch] = useReducer(reduceTracerState, characters.length, createTracerState);
  const { phase, characterIndex } = state;
  const character = characters[characterIndex]!;
  const simplifiedCharacter = surname.hanzi.charAt(characterIndex);
  const glyphQuery = useGlyph(character);

  function switchToSimplified(): void {
    setCharacters(
      characters.map((other, index) => (index === characterIndex ? simplifiedCharacter : other)),
    );
  }

  function renderBody(): ReactElement {
    if (phase === 'result')
      return <TracerResult characters={characters} state={state} dispatch={dispatch} />;
    if (glyphQuery.data) {
      const Phase = phase === 'watch' ? WatchPhase : TracePhase;
      return (
        <Phase
          key={character}
          character={character}
          glyph={glyphQuery.data}
          state={state}
          dispatch={dispatch}
        />
      );
    }
    return (
      <ScrollContent>
        <QueryContent query={glyphQuery} errorTitle={t('unavailable')}>
          {() => (
            <StateMessage
              character={character}
              title={t('missingTitle')}
              message={t('missingMessage', { character })}
            >
              <Button
                label={t('useSimplified', { character: simplifiedCharacter })}
                onPress={switchToSimplified}
              />
            </StateMessage>
          )}
        </QueryContent>
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title', { name: characters.join('') })}
          subtitle={t('subtitle')}
          actions={
            surname.isCompound && <Tag label={`${characterIndex + 1} / ${characters.length}`} />
          }
        />
      }
    >
      {renderBody()}
    </Screen>
  );
}
