import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import type { ClassicLine } from '@/catalog/types';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { LineCell } from './LineCell';
import { LINE_LENGTH, listCompoundColumns } from '../domain/lines';

interface LineTextProps {
  line: ClassicLine;
  isCurrent: boolean;
  visibleCount: number;
}

/** The four columns of a line. A tie under two columns joins a compound surname. */
export function LineText({ line, isCurrent, visibleCount }: LineTextProps): ReactElement {
  const { script, phoneticSystem } = useReadingPreferences();
  return (
    <View className="flex-row py-2">
      {[...getChineseText(line, script)].map((character, column) => (
        <LineCell
          key={column}
          character={character}
          reading={phoneticSystem ? line[phoneticSystem][column] : undefined}
          isCurrent={isCurrent}
          isHidden={column >= visibleCount}
        />
      ))}
      {listCompoundColumns(line).map((column) => (
        <View
          key={column}
          className={clsx(
            'absolute bottom-1.5 h-1.5 w-1/4 rounded-b-sm border-x-[1.5px] border-b-[1.5px]',
            isCurrent ? 'border-accent' : 'border-gold',
          )}
          style={{ left: `${(100 * (column + 0.5)) / LINE_LENGTH}%` }}
        />
      ))}
    </View>
  );
}
