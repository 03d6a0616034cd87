import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkService } from '@/services/network';

/** An unknown state counts as connected, so that a request finds out. */
export const deviceNetwork: NetworkService = {
  isConnected: async () => (await getNetworkStateAsync()).isConnected ?? true,
  watchConnection(onChange) {
    const subscription = addNetworkStateListener((state) => onChange(state.isConnected ?? true));
    return () => subscription.remove();
  },
};
