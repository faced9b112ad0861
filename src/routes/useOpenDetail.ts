import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Dimension } from './dimensions';
import type { RootParamList } from './params';

/** Returns a stable function that pushes the Detail screen of a surname. */
export function useOpenDetail(dimension?: Dimension): (surname: { id: number }) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => {
      const params: RootParamList['Detail'] = { surnameId: id, dimension };
      // The second press of a double tap arrives after this screen has lost the focus.
      if (navigation.isFocused()) navigation.dispatch(StackActions.push('Detail', params));
    },
    [navigation, dimension],
  );
}
