import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/design-system/components/Touchable';
import { useUserData } from '@/user-data/hooks';

import { isLineMarked } from '../domain/marks';
import { useToggleMark } from '../hooks/useToggleMark';

/** The mark is vermilion under each accent colour. */
export function MarkButton({ lineNumber }: { lineNumber: number }): ReactElement {
  const { t } = useTranslation('recite');
  const isMarked = useUserData((data) => isLineMarked(data, lineNumber));
  const toggleMark = useToggleMark();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isMarked}
      aria-label={t('marks.toggle', { lineNumber })}
      onPress={() => toggleMark(lineNumber)}
      className="items-center justify-center"
    >
      <View
        className={clsx(
          'rounded-full',
          isMarked
            ? 'h-[18px] w-[18px] border-[3px] border-red'
            : 'h-2.5 w-2.5 border border-foregroundSubtle',
        )}
      />
    </Touchable>
  );
}
