import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CharacterCell } from './CharacterCell';

/** The app's logo. */
export function Seal({ size = 36 }: { size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="bg-seal"
      style={{ width: size, height: size, borderRadius: size / 5 }}
    >
      <CharacterCell character="姓" size={size} face="serifBold" color="onFeature" />
    </View>
  );
}
