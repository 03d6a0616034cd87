import type { LocationAccess } from '@/services/location';

/** The state in which the preview starts. */
export interface LaunchOptions {
  apiUrl: string;
  /** The dev login to sign in with. With null, the stored session or the sign-in screen appears. */
  email: string | null;
  /** An id from the dev server's `/dev/drives`. With null, no fix arrives. */
  driveId: string | null;
  driveStartMeters: number;
  locationAccess: LocationAccess;
  /** With a time, the clock starts there and moves only on request. With null, it runs. */
  pausedAtMs: number | null;
  fontScale: number;
  hasPanel: boolean;
}

const DEFAULT_LAUNCH_OPTIONS: LaunchOptions = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
  email: null,
  driveId: 'motorway',
  driveStartMeters: 0,
  locationAccess: 'granted',
  pausedAtMs: null,
  fontScale: 1,
  hasPanel: true,
};

/** The address's `options` parameter overrides the defaults with a JSON object. */
export function getLaunchOptions(): LaunchOptions {
  const overrides = new URLSearchParams(window.location.search).get('options') ?? '{}';
  return { ...DEFAULT_LAUNCH_OPTIONS, ...JSON.parse(overrides) };
}
