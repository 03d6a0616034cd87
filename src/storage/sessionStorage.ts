import { z } from 'zod';

import { LICENSE_KINDS } from '@/domain/license/license';
import type { KeyValueStore } from '@/services/keyValueStore';

import { readStoredValue } from './storedValue';

const SESSION_KEY = 'session.v1';

const sessionSchema = z.object({
  token: z.string(),
  account: z.object({
    id: z.string(),
    email: z.string(),
    isAdmin: z.boolean(),
    organizationName: z.string().nullable(),
    isDomainSeatUnavailable: z.boolean(),
  }),
  license: z.object({
    kind: z.enum(LICENSE_KINDS),
    expiresAtMs: z.number(),
    checkedAtMs: z.number(),
    currentTimeMs: z.number(),
    deviceTimeMs: z.number(),
  }),
  dismissedNoticeIds: z.array(z.string()),
});

export type Session = z.infer<typeof sessionSchema>;
export type Account = Session['account'];

export function loadSession(secureStore: KeyValueStore): Promise<Session | null> {
  return readStoredValue(secureStore, SESSION_KEY, sessionSchema);
}

/** Token and license are one value, so that neither can outlive the other. */
export function saveSession(secureStore: KeyValueStore, session: Session | null): Promise<void> {
  return session === null
    ? secureStore.removeItem(SESSION_KEY)
    : secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}
