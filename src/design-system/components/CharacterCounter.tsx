import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function CharacterCounter({ count, max }: { count: number; max: number }): ReactElement {
  const isOverLimit = count > max;
  return (
    <AppText
      variant="barCaption"
      face={isOverLimit ? 'sansBold' : 'sans'}
      color={isOverLimit ? 'negative' : 'foregroundSubtle'}
      className="shrink-0"
    >
      {`${count} / ${max}`}
    </AppText>
  );
}
