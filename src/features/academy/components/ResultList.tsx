import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SurnameRow } from '@/catalog/components/SurnameRow';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Overline } from '@/design-system/components/Overline';
import type { AcademyMode } from '@/routes/academyModes';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { useFormatAnswer } from '../hooks/useFormatAnswer';

interface ResultListProps {
  title: string;
  mode: AcademyMode;
  surnames: readonly Surname[];
}

/** Surnames of a completed round, each with its correct answer and a link to Detail. */
export function ResultList({ title, mode, surnames }: ResultListProps): ReactElement | null {
  const openDetail = useOpenDetail();
  const formatAnswer = useFormatAnswer();
  const { phoneticSystem } = useReadingPreferences();
  const isAnswerInHeading = mode !== 'chain' && mode !== 'origin' && phoneticSystem !== null;

  if (surnames.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Overline title={title} />
      <View>
        {surnames.map((surname, index) => {
          const answerText = isAnswerInHeading ? undefined : formatAnswer(mode, surname);
          return (
            <SurnameRow
              key={surname.id}
              surname={surname}
              isFirst={index === 0}
              isLast={index === surnames.length - 1}
              accessibilityHint={answerText}
              onPress={openDetail}
            >
              {answerText && (
                <AppText variant="label" color="foregroundMuted">
                  {answerText}
                </AppText>
              )}
            </SurnameRow>
          );
        })}
      </View>
    </View>
  );
}
