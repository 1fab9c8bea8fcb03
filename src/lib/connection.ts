import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Connection {
  isOffline(): Promise<boolean>;
  /** Calls `listener` on each change, and returns a function that unsubscribes it. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

// isInternetReachable is unsuitable: Android reports false on a LAN that can reach the server.
function isOfflineState(state: NetworkState): boolean {
  return state.isConnected === false;
}

export const deviceConnection: Connection = {
  // An unknown state counts as online.
  isOffline: () => getNetworkStateAsync().then(isOfflineState, () => false),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOfflineState(state)));
    return () => subscription.remove();
  },
};
