import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDetail } from '@/catalog/queries';
import { getSurname } from '@/catalog/surnames';
import { getCharacters, getTitle } from '@/catalog/surnameText';
import { QueryContent } from '@/design-system/components/QueryContent';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import type { ScreenProps } from '@/routes/params';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { CardEditor } from './components/CardEditor';
import { GlyphLoader } from './components/GlyphLoader';

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>): ReactElement {
  const { t } = useTranslation('shareCard');
  const preferences = useReadingPreferences();
  const surname = getSurname(route.params.surnameId);
  return (
    <Screen header={<ScreenHeader title={t('title')} subtitle={getTitle(surname, preferences)} />}>
      <QueryContent query={useDetail(surname.id)} errorTitle={t('unavailable')}>
        {(detail) => (
          <GlyphLoader characters={[...getCharacters(surname, preferences.script)]}>
            {(glyphs) => (
              <CardEditor key={surname.id} surname={surname} detail={detail} glyphs={glyphs} />
            )}
          </GlyphLoader>
        )}
      </QueryContent>
    </Screen>
  );
}
