import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../platform';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL. The app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the network type is unknown; a request then decides.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
