import { addNetworkStateListener } from 'expo-network';

export interface NetworkMonitor {
  subscribe(listener: (isConnected: boolean) => void): void;
}

export const expoNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    addNetworkStateListener(({ isConnected }) => {
      listener(isConnected !== false);
    });
  },
};
