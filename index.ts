import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceServices } from '@/device/deviceServices';
import { defineBackgroundLocationTask } from '@/device/location';
import { createStore } from '@/store/createStore';
import { fixReceived } from '@/store/slices/positionSlice';

void preventAutoHideAsync();

const store = createStore(deviceServices);
defineBackgroundLocationTask((fix) => store.dispatch(fixReceived(fix)));
registerRootComponent(() => createElement(App, { services: deviceServices, store }));
