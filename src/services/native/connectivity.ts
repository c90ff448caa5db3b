import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type {Connectivity} from '../connectivity';

const ONLINE_PROBE_INTERVAL_MS = 30_000;
const OFFLINE_PROBE_INTERVAL_MS = 3_000;
const PROBE_TIMEOUT_MS = 8_000;

/**
 * NetInfo reports network changes, and a probe of the API decides. NetInfo's own
 * reachability is unused: it cannot be paused, and on Android every network event
 * overrides it with the system's verdict, which is about Google's servers.
 */
export function createNativeConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener => watchReachability(`${apiUrl}/health`, listener),
    // NetInfo reports the network to each subscription again, which starts a probe.
    refresh: () => void NetInfo.refresh(),
  };
}

function watchReachability(
  healthUrl: string,
  listener: (isOnline: boolean) => void,
): () => void {
  let networkType: string | undefined;
  let runningProbe: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopProbing(): void {
    clearTimeout(timer);
    runningProbe?.abort();
    runningProbe = null;
  }

  async function startProbing(): Promise<void> {
    stopProbing();
    const probe = new AbortController();
    runningProbe = probe;
    const isOnline = await isReachable(healthUrl, probe.signal);
    if (probe.signal.aborted) {
      return;
    }
    runningProbe = null;
    timer = setTimeout(
      startProbing,
      isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
    );
    listener(isOnline);
  }

  const unsubscribe = NetInfo.addEventListener(({isConnected, type}) => {
    if (isConnected === false) {
      stopProbing();
      listener(false);
    } else if (runningProbe === null || type !== networkType) {
      void startProbing();
    }
    networkType = type;
  });

  return () => {
    unsubscribe();
    stopProbing();
  };
}

async function isReachable(url: string, signal: AbortSignal): Promise<boolean> {
  try {
    const {status} = await axios.head(url, {signal, timeout: PROBE_TIMEOUT_MS});
    // A captive portal answers 200.
    return status === 204;
  } catch {
    return false;
  }
}
