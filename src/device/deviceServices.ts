import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { deviceCamera } from './camera';
import { deviceClock } from './clock';
import { deviceDatabase } from './database';
import { fetchBuffered } from './fetchBuffered';
import { deviceFiles } from './files';
import { deviceLocation } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { deviceNetwork } from './network';
import { devicePhotoStamp } from './photoStamp';
import { deviceSecureStore } from './secureStore';
import { deviceShare } from './share';
import { deviceSystem } from './system';

export const deviceServices: Services = {
  camera: deviceCamera,
  clock: deviceClock,
  createId: randomUUID,
  database: deviceDatabase,
  files: deviceFiles,
  http: { baseUrl: Constants.expoConfig?.extra?.apiUrl, fetch: fetchBuffered },
  location: deviceLocation,
  MapView: GoogleMapView,
  network: deviceNetwork,
  photoStamp: devicePhotoStamp,
  preferences: AsyncStorage,
  secureStore: deviceSecureStore,
  share: deviceShare,
  system: deviceSystem,
};
