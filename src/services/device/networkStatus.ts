import NetInfo from '@react-native-community/netinfo';

export type NetworkStatus = {
  subscribe(listener: (isConnected: boolean) => void): () => void;
};

export function createDeviceNetworkStatus(): NetworkStatus {
  // NetInfo's reachability probe requests a Google address. Sync requests show reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
