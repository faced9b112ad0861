import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';

import { DetailLink } from './DetailLink';
import { EntryExcerpt } from './EntryExcerpt';
import type { Question } from '../domain/buildQuestion';
import type { DistractorIndex } from '../domain/distractorIndex';
import { useFormatAnswer } from '../hooks/useFormatAnswer';
import { useRemarks } from '../hooks/useRemarks';

interface ExplanationProps {
  question: Question;
  distractorIndex: DistractorIndex;
  selectedIndex: number;
}

export function Explanation({
  question,
  distractorIndex,
  selectedIndex,
}: ExplanationProps): ReactElement {
  const { t } = useTranslation('academy');
  const formatAnswer = useFormatAnswer();
  const remarks = useRemarks(question, distractorIndex, selectedIndex);
  const { mode, surname, answerIndex } = question;
  const title = formatAnswer(mode, surname);
  const outcomeText = t(selectedIndex === answerIndex ? 'option.correct' : 'option.incorrect');
  useAnnouncement(`${outcomeText}. ${title}`);

  return (
    <Card className="gap-1 px-4 pb-1 pt-3">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {remarks.map((remark) => (
        <AppText key={remark} variant="label">
          {remark}
        </AppText>
      ))}
      <EntryExcerpt surnameId={surname.id} section={mode === 'origin' ? 'origins' : 'trivia'} />
      <DetailLink surname={surname} className="-ml-2 self-start" />
    </Card>
  );
}
