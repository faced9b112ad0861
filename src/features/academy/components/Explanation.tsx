import type { ReactElement } from 'react';

import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';

import { DetailLink } from './DetailLink';
import { EntryExcerpt } from './EntryExcerpt';
import type { Question } from '../domain/buildQuestion';

interface ExplanationProps {
  question: Question;
  title: string;
  remarks: readonly string[];
}

export function Explanation({
  question: { mode, surname },
  title,
  remarks,
}: ExplanationProps): ReactElement {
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
