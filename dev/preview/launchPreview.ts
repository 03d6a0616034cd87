import { type AppStore, createStore } from '@/store/createStore';
import { selectStartupStatus } from '@/store/slices/systemSlice';
import { signIn } from '@/store/thunks/sessionThunks';

import { emulateFontScale } from './emulateFontScale';
import type { LaunchOptions } from './launchOptions';
import { createPreviewServices, type PreviewServices } from './previewServices';
import { DEV_PASSWORD } from '../logins';
import { createTrackPlayer, type TrackPlayer } from './track/trackPlayer';

/** The running app, as the dev panel and browser automation control it. */
export interface Preview extends PreviewServices {
  player: TrackPlayer;
  store: AppStore;
  /** Resolves when the state that the launch options describe is reached. */
  ready: Promise<void>;
}

declare global {
  interface Window {
    preview: Promise<Preview>;
  }
}

export async function launchPreview(options: LaunchOptions): Promise<Preview> {
  if (options.fontScale !== 1) emulateFontScale(options.fontScale);
  const services = await createPreviewServices(options);
  const player = createTrackPlayer(services.clock, services.location.emitFix);
  const store = createStore(services);

  async function loadDrives(): Promise<void> {
    const response = await fetch(`${options.apiUrl}/dev/drives`);
    if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
    player.addDrives(await response.json());
  }

  async function signInAs(email: string): Promise<void> {
    while (selectStartupStatus(store.getState()) === 'pending') await services.waitForIdle();
    const errorCode = await store.dispatch(signIn({ email, password: DEV_PASSWORD }));
    if (errorCode !== null) throw new Error(`Signing in as ${email} failed with ${errorCode}`);
  }

  async function reachStartingState(): Promise<void> {
    if (options.email !== null) await signInAs(options.email);
    await loadDrives();
    if (options.driveId !== null) player.playDrive(options.driveId, options.driveStartMeters);
  }

  return { ...services, player, store, ready: reachStartingState() };
}
