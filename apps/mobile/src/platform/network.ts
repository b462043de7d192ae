import { getNetworkStateAsync } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
}

export const deviceNetwork: Network = {
  // `isInternetReachable` is not used: Android derives it from a probe that some networks block.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
};
