import { selectSavedReferences } from '@/store/slices/savedSlice';

import type { LaunchOptions } from './launchApp';
import { renderApp } from './renderApp';
import { loadNodeSkia } from '../../dev/fakes/nodeSkia';
import { createDrive } from '../fixtures/drives';
import { JUNCTION_LINKS } from '../fixtures/junction';

/** The fix at index n is at EV6 S78D1 m(1000 + 25 n). */
export const DRIVE = createDrive('0,0 2000,0', { speed: 25 });

/** The app on Live Position at EV6 S78D1 m1100, after the first five fixes of `DRIVE`. */
export async function renderAtRoadside(options?: LaunchOptions) {
  const app = await renderApp({ cachedLinks: JUNCTION_LINKS, ...options });
  app.services.camera.captureSize = { width: 600, height: 800 };
  await app.playFixes(DRIVE.slice(0, 5));

  async function takePhoto(comment: string) {
    await app.pressControl('Take photo');
    await app.typeText('Comment (optional)', comment);
  }

  return {
    ...app,
    takePhoto,
    getReferences: () => selectSavedReferences(app.store.getState()),
    async openCamera(buttonName = 'Photo') {
      await loadNodeSkia();
      await app.pressControl(buttonName);
    },
    async savePhoto(comment: string) {
      await takePhoto(comment);
      await app.pressControl('Save photo');
    },
  };
}
