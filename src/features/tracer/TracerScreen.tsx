import { useReducer, type ReactElement } from 'react';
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
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { ScreenProps } from '@/routes/params';

import { CharacterSelector } from './components/CharacterSelector';
import { TracePhase } from './components/TracePhase';
import { TracerResult } from './components/TracerResult';
import { WatchPhase } from './components/WatchPhase';
import {
  createTracerState,
  getCurrentProgress,
  getTracedName,
  reduceTracerState,
} from './domain/tracerState';

export function TracerScreen({ route }: ScreenProps<'Tracer'>): ReactElement {
  const { t } = useTranslation('tracer');
  const { script } = useTheme();
  const surname = getSurname(route.params.surnameId);
  const [state, dispatch] = useReducer(
    reduceTracerState,
    getCharacters(surname, script),
    createTracerState,
  );
  const { phase, characterIndex } = state;
  const { character } = getCurrentProgress(state);
  const simplifiedCharacter = surname.hanzi.charAt(characterIndex);
  const glyphQuery = useGlyph(character);
  const canSelectCharacter = surname.isCompound && phase !== 'result';

  function renderBody(): ReactElement {
    if (phase === 'result')
      return <TracerResult surname={surname} state={state} dispatch={dispatch} />;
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
              message={t('missingMessage')}
            >
              <Button
                label={t('useSimplified', { character: simplifiedCharacter })}
                onPress={() =>
                  dispatch({ type: 'replaceCharacter', character: simplifiedCharacter })
                }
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
          title={t('title', { name: getTracedName(state) })}
          subtitle={t('subtitle')}
          actions={canSelectCharacter && <CharacterSelector state={state} dispatch={dispatch} />}
        />
      }
    >
      {renderBody()}
    </Screen>
  );
}
