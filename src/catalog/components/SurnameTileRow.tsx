import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Surname } from '../types';
import { SurnameTile, type SurnameTileProps } from './SurnameTile';

interface SurnameTileRowProps extends Pick<SurnameTileProps, 'variant' | 'onPress'> {
  /** At most `columnCount`. */
  surnames: readonly Surname[];
  columnCount: number;
}

/** One row of a virtualised grid. Unlike `Columns`, it adds no view for each tile. */
export function SurnameTileRow({
  surnames,
  columnCount,
  ...tileProps
}: SurnameTileRowProps): ReactElement {
  return (
    <View className="-mx-1 pb-2">
      <View
        className="flex-row gap-2 px-1"
        style={{ width: `${(100 * surnames.length) / columnCount}%` }}
      >
        {surnames.map((surname, index) => (
          // The index is the key so that FlashList can recycle the tiles.
          <SurnameTile key={index} surname={surname} className="basis-0" {...tileProps} />
        ))}
      </View>
    </View>
  );
}
