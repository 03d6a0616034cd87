import type { HttpService } from '@/services/http';
import type { NetworkService } from '@/services/network';

import { createEmitter } from './createEmitter';

export const NETWORK_CONDITIONS = ['online', 'offline', 'hanging', 'captivePortal'] as const;

export type NetworkCondition = (typeof NETWORK_CONDITIONS)[number];

export interface FakeNetwork extends NetworkService, Pick<HttpService, 'fetch'> {
  setCondition(condition: NetworkCondition): void;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** A network whose requests reach `fetchFromServer` only while its condition is `online`. */
export function createFakeNetwork(fetchFromServer: HttpService['fetch']): FakeNetwork {
  const connectionChanges = createEmitter<boolean>();
  let condition: NetworkCondition = 'online';
  return {
    isConnected: async () => condition !== 'offline',
    watchConnection: connectionChanges.subscribe,
    setCondition(nextCondition) {
      condition = nextCondition;
      connectionChanges.emit(condition !== 'offline');
    },
    async fetch(request) {
      switch (condition) {
        case 'online':
          return fetchFromServer(request);
        case 'offline':
          throw new TypeError('Network request failed');
        case 'hanging':
          return rejectOnAbort(request.signal);
        case 'captivePortal':
          return new Response('<h1>Guest Wi-Fi</h1>', { headers: { 'Content-Type': 'text/html' } });
      }
    },
  };
}
