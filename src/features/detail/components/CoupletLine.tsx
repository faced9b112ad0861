import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CharacterCell } from '@/design-system/components/CharacterCell';

const CELL_SIZE = 36;

/** One vertical line of a couplet. A comma in `text` becomes a gap. */
export function CoupletLine({ text }: { text: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={text} className="rounded-xs bg-seal p-1">
      <View className="gap-3 border border-sealOutline px-1 py-2">
        {text.split('，').map((clause, clauseIndex) => (
          <View key={clauseIndex}>
            {[...clause].map((character, index) => (
              <CharacterCell
                key={index}
                character={character}
                size={CELL_SIZE}
                face="serifBold"
                color="onSeal"
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
