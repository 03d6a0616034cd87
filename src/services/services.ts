import type { ComponentType } from 'react';

import type { Clock } from './clock';
import type { DatabaseService } from './database';
import type { HttpService } from './http';
import type { KeyValueStore } from './keyValueStore';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NetworkService } from './network';
import type { SystemService } from './system';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  clock: Clock;
  createId(): string;
  database: DatabaseService;
  http: HttpService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  network: NetworkService;
  preferences: KeyValueStore;
  secureStore: KeyValueStore;
  system: SystemService;
}
