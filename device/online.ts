import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

export const online = createStore(() => true);

// Left to itself, the package polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
  // Android knows whether a network leads anywhere. On iOS, with no polling, it is always "no".
  const leadsNowhere = Platform.OS === 'android' && isInternetReachable === false;
  online.setState(isConnected !== false && !leadsNowhere, true);
});
