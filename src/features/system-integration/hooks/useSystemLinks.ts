import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { LINK_PREFIX } from '@/routes/paths';

/** Opens each link of `SystemLinks` through the same linking options as a URL. */
export function useSystemLinks(): void {
  const { systemLinks } = useServices();
  const linkTo = useLinkTo();
  useEffect(
    () => systemLinks?.subscribeToLinks((url) => linkTo(url.replace(LINK_PREFIX, '/'))),
    [systemLinks, linkTo],
  );
}
