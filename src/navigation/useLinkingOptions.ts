import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';

import type { RootParamList } from '@/routes/params';
import { LINK_PREFIX, SCREEN_PATHS } from '@/routes/paths';

export function useLinkingOptions({
  ignoreInitialUrl,
}: {
  ignoreInitialUrl: boolean;
}): LinkingOptions<RootParamList> {
  return useMemo(
    () => ({
      prefixes: [LINK_PREFIX],
      config: { initialRouteName: 'Tabs', screens: SCREEN_PATHS },
      ...(ignoreInitialUrl && { getInitialURL: () => null }),
    }),
    [ignoreInitialUrl],
  );
}
