import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '../connectivity';

const ONLINE_CHECK_INTERVAL_MS = 30_000;
const OFFLINE_CHECK_INTERVAL_MS = 3_000;
const CHECK_TIMEOUT_MS = 8_000;

export function createNativeConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async response => response.status === 204,
    reachabilityLongTimeout: ONLINE_CHECK_INTERVAL_MS,
    reachabilityShortTimeout: OFFLINE_CHECK_INTERVAL_MS,
    reachabilityRequestTimeout: CHECK_TIMEOUT_MS,
    // Android's own check asks Google, which says nothing about a route to the API.
    useNativeReachability: false,
  });

  let isOnline = true;
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // Reachability is null while a check runs, and the previous result holds meanwhile.
        isOnline = isConnected !== false && (isInternetReachable ?? isOnline);
        listener(isOnline);
      }),

    refresh() {
      // While offline NetInfo already polls, and a refresh would emit Android's own result.
      if (isOnline) {
        NetInfo.refresh();
      }
    },
  };
}
