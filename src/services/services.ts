import type { ComponentType } from 'react';

import type { CameraService } from './camera';
import type { Clock } from './clock';
import type { DatabaseService } from './database';
import type { FileService } from './files';
import type { HttpService } from './http';
import type { KeyValueStore } from './keyValueStore';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NetworkService } from './network';
import type { PhotoStampService } from './photoStamp';
import type { ShareService } from './share';
import type { SystemService } from './system';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  camera: CameraService;
  clock: Clock;
  createId(): string;
  database: DatabaseService;
  files: FileService;
  http: HttpService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  network: NetworkService;
  photoStamp: PhotoStampService;
  preferences: KeyValueStore;
  secureStore: KeyValueStore;
  share: ShareService;
  system: SystemService;
}
