import { millisecondsInDay } from 'date-fns/constants';

import { createTestServices, type TestServices } from './createTestServices';
import type { FakeOrganization } from '../../dev/fakes/accountRecords';

/** A phone whose user started the trial `ageDays` ago. */
export function createTrialServices(ageDays: number) {
  const services = createTestServices();
  const trialStartMs = services.clock.getTimeMs() - ageDays * millisecondsInDay;
  services.accountServer.worker.trialStart = new Date(trialStartMs).toISOString();
  return services;
}

/** Gives the worker a seat in a new organization. */
export function addSiteLicense(
  { accountServer }: TestServices,
  fields?: Partial<FakeOrganization>,
) {
  const organization = accountServer.addOrganization(fields);
  accountServer.worker.organization = organization;
  return organization;
}

/** Lets time pass in the background, where the operating system runs no timers. */
export async function suspendApp({ clock, system }: TestServices, durationMs: number) {
  system.setForeground(false);
  await clock.advance(0);
  clock.setTime(clock.getTimeMs() + durationMs);
  system.setForeground(true);
  await clock.advance(0);
}

/** Changes the phone's clock and leaves the server's as it is. */
export function shiftDeviceClock({ accountServer, clock }: TestServices, offsetMs: number) {
  clock.setTime(clock.getTimeMs() + offsetMs);
  accountServer.clockOffsetMs -= offsetMs;
}
