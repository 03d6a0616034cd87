import type { ErrorBody } from '@/store/api/generatedApi';

export interface FakeOrganization {
  name: string;
  seats: number;
  licenseExpiry: string;
  domains: string[];
  /** Addresses that do not regain a seat through a domain. */
  removedEmails: string[];
}

export interface FakeUser {
  id: string;
  email: string;
  /** Null until an invited address has set one. */
  password: string | null;
  /** Null until the first sign-in. */
  trialStart: string | null;
  organization: FakeOrganization | null;
  isAdmin: boolean;
  isPending: boolean;
}

/** Thrown by a route of the fake account server, and returned as an error response. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorBody['code'],
  ) {
    super(code);
  }
}

export function normalizeEmail(text: string): string {
  const email = text.trim().toLowerCase();
  if (!/^[\w.+'&-]+@[^\s@]+\.[^\s@]+$/.test(email)) throw new RouteError(422, 'invalid_email');
  return email;
}

export function createUser(email: string, fields: Partial<FakeUser> = {}): FakeUser {
  return {
    id: `user-${email.replace(/\W/g, '-')}`,
    email,
    password: null,
    trialStart: null,
    organization: null,
    isAdmin: false,
    isPending: false,
    ...fields,
  };
}
