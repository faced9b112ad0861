import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribeToOnlineState(setIsOnline), [connectivity]);
  return isOnline;
}
