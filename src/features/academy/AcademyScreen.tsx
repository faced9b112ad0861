import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDueCardCount, useStudySurnames } from '@/catalog/useStudySurnames';
import { Columns } from '@/design-system/components/Columns';
import { IconButton } from '@/design-system/components/IconButton';
import { Overline } from '@/design-system/components/Overline';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { ACADEMY_MODES } from '@/routes/academyModes';
import type { ScreenProps } from '@/routes/params';
import { ROUND_LENGTH } from '@/user-data/records';

import { ModeCard } from './components/ModeCard';
import { ScopeCard } from './components/ScopeCard';

const QUIZ_MODES = ACADEMY_MODES.filter((mode) => mode !== 'flashcard');

export function AcademyScreen({ navigation }: ScreenProps<'Academy'>): ReactElement {
  const { t } = useTranslation(['academy', 'home']);
  const { isWide } = useWindowLayout();
  const surnames = useStudySurnames();
  const dueCount = useDueCardCount();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('home:shortcut.academy')}
          subtitle={t('subtitle', { total: ROUND_LENGTH })}
          actions={
            <IconButton
              icon="ribbon-outline"
              label={t('progress.title')}
              onPress={() => navigation.navigate('Progress')}
            />
          }
        />
      }
    >
      <ScrollContent isWide>
        <ScopeCard surnames={surnames} />
        <View className="gap-2">
          <Overline title={t('section.review')} />
          <ModeCard mode="flashcard" surnames={surnames} dueCount={dueCount} />
        </View>
        <View className="gap-2">
          <Overline title={t('section.quizzes')} />
          <Columns columnCount={isWide ? 2 : 1}>
            {QUIZ_MODES.map((mode) => (
              <ModeCard key={mode} mode={mode} surnames={surnames} />
            ))}
          </Columns>
        </View>
      </ScrollContent>
    </Screen>
  );
}
