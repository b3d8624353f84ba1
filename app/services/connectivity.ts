import NetInfo from '@react-native-community/netinfo';
import {serverAddress} from './serverAddress';

// "Online" means that our server answers. The default probes a Google address.
NetInfo.configure({
  reachabilityUrl: `${serverAddress}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async response => response.status === 200,
  useNativeReachability: false,
});

/** Reports each change, starting from online. Returns how to stop. */
export function watchOnline(onChange: (online: boolean) => void): () => void {
  let online = true;
  return NetInfo.addEventListener(({isInternetReachable}) => {
    if (isInternetReachable === !online) {
      online = !online;
      onChange(online);
    }
  });
}

/** Probes now, so that an outage is noticed and its end is too. */
export function recheckOnline(): void {
  NetInfo.refresh();
}
