import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../AppServices';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a remote URL on iOS. The app must send no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToOnlineState: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
