import { millisecondsInDay } from 'date-fns/constants';

import { getEmailDomain } from '@/domain/license/emailDomain';
import { TRIAL_DAYS } from '@/domain/license/license';
import type { Clock } from '@/services/clock';
import type { HttpService } from '@/services/http';
import type {
  AccountDeletionRequest,
  ErrorBody,
  LicenseStatus,
  LoginRequest,
  PasswordLinkRequest,
  QuoteReceipt,
  QuoteRequest,
} from '@/store/api/generatedApi';

import {
  createUser,
  type FakeOrganization,
  type FakeUser,
  normalizeEmail,
  RouteError,
} from './accountRecords';
import {
  type AccountTables,
  getMembers,
  handleOrganizationRequest,
  revokeAdministrator,
} from './organizationRoutes';
import { DEV_EMAILS, DEV_PASSWORD } from '../logins';

export const WORKER_LOGIN: LoginRequest = { email: DEV_EMAILS.trial, password: DEV_PASSWORD };

/** The tables and their records may be changed between requests. */
interface AccountServer extends AccountTables, Pick<HttpService, 'fetch'> {
  /** The account of `WORKER_LOGIN`. */
  worker: FakeUser;
  quotes: QuoteRequest[];
  passwordLinkRequests: PasswordLinkRequest[];
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
  /** Adds an account with the password of `WORKER_LOGIN`. */
  addUser(email: string, fields?: Partial<FakeUser>): FakeUser;
  addOrganization(fields?: Partial<FakeOrganization>): FakeOrganization;
  /** Ends every session, as a password change does. */
  revokeTokens(): void;
}

function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

/** The account routes in memory. Licensed requests under /roads are passed to `fetchRoads`. */
export function createAccountServer(
  clock: Pick<Clock, 'getTimeMs'>,
  fetchRoads: HttpService['fetch'],
): AccountServer {
  const usersByToken = new Map<string, FakeUser>();
  let tokenCount = 0;

  function getTimeMs(): number {
    return clock.getTimeMs() + server.clockOffsetMs;
  }

  /** A valid site license, else a valid trial, else the one that expired last. */
  function evaluateLicense(user: FakeUser): { kind: LicenseStatus['kind']; expiresAtMs: number } {
    const trialStartMs = user.trialStart === null ? getTimeMs() : Date.parse(user.trialStart);
    const trialEndMs = trialStartMs + TRIAL_DAYS * millisecondsInDay;
    const siteEndMs = user.organization ? Date.parse(user.organization.licenseExpiry) : -Infinity;
    return siteEndMs > Math.min(getTimeMs(), trialEndMs)
      ? { kind: 'site', expiresAtMs: siteEndMs }
      : { kind: 'trial', expiresAtMs: trialEndMs };
  }

  function claimDomainSeat(user: FakeUser): 'claimed' | 'notEligible' | 'noFreeSeat' {
    const organization = server.organizations.find(
      ({ domains, licenseExpiry, removedEmails }) =>
        domains.includes(getEmailDomain(user.email)) &&
        Date.parse(licenseExpiry) > getTimeMs() &&
        !removedEmails.includes(user.email),
    );
    if (user.organization !== null || organization === undefined) return 'notEligible';
    if (getMembers(server, organization).length >= organization.seats) return 'noFreeSeat';
    user.organization = organization;
    return 'claimed';
  }

  function checkLicense(user: FakeUser): LicenseStatus {
    const serverTime = new Date(getTimeMs()).toISOString();
    const token = `token-${++tokenCount}`;
    usersByToken.set(token, user);
    const seatClaim = claimDomainSeat(user);
    user.trialStart ??= serverTime;
    user.isPending = false;

    const { kind, expiresAtMs } = evaluateLicense(user);
    const validState = kind === 'site' ? 'active' : 'trial';
    return {
      token,
      serverTime,
      user: {
        id: user.id,
        email: user.email,
        orgId: user.organization?.name ?? null,
        isAdmin: user.isAdmin,
        trialStart: user.trialStart,
        licenseState: expiresAtMs > getTimeMs() ? validState : 'expired',
        licenseExpiry: new Date(expiresAtMs).toISOString(),
      },
      kind,
      organizationName: user.organization?.name ?? null,
      isDomainSeatUnavailable: seatClaim === 'noFreeSeat',
    };
  }

  function authenticateCredentials({ email, password }: LoginRequest): FakeUser {
    const user = server.users.find((candidate) => candidate.email === normalizeEmail(email));
    if (user?.password !== password) throw new RouteError(401, 'invalid_credentials');
    return user;
  }

  function authenticateToken(request: Request): FakeUser {
    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    const user = usersByToken.get(token ?? '');
    if (user === undefined) throw new RouteError(401, 'invalid_token');
    if (!server.users.includes(user)) throw new RouteError(401, 'account_deleted');
    return user;
  }

  function deleteAccount(user: FakeUser, { password }: AccountDeletionRequest): void {
    if (password !== user.password) throw new RouteError(403, 'wrong_password');
    revokeAdministrator(server, user);
    server.users = server.users.filter((candidate) => candidate !== user);
  }

  async function routeRequest(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    if (pathname.startsWith('/roads/')) {
      const { expiresAtMs } = evaluateLicense(authenticateToken(request));
      if (expiresAtMs <= getTimeMs()) throw new RouteError(403, 'license_expired');
      return fetchRoads(request);
    }
    if (pathname.startsWith('/org/')) {
      const user = authenticateToken(request);
      return createJsonResponse(await handleOrganizationRequest(server, user, request));
    }
    switch (`${request.method} ${pathname}`) {
      case 'POST /auth/login':
        return createJsonResponse(checkLicense(authenticateCredentials(await request.json())));
      case 'POST /auth/password-link': {
        const { email, language }: PasswordLinkRequest = await request.json();
        server.passwordLinkRequests.push({ email: normalizeEmail(email), language });
        return new Response(null, { status: 204 });
      }
      case 'POST /auth/delete-account':
        deleteAccount(authenticateToken(request), await request.json());
        return new Response(null, { status: 204 });
      case 'GET /license':
        return createJsonResponse(checkLicense(authenticateToken(request)));
      case 'POST /quotes': {
        authenticateToken(request);
        server.quotes.push(await request.json());
        const receipt: QuoteReceipt = { sentAt: new Date(getTimeMs()).toISOString() };
        return createJsonResponse(receipt, 201);
      }
      default:
        throw new RouteError(404, 'not_found');
    }
  }

  const worker = createUser(WORKER_LOGIN.email, { password: WORKER_LOGIN.password });
  const server: AccountServer = {
    worker,
    users: [worker],
    organizations: [],
    quotes: [],
    passwordLinkRequests: [],
    clockOffsetMs: 0,
    addUser(email, fields) {
      const user = createUser(email, { password: WORKER_LOGIN.password, ...fields });
      server.users.push(user);
      return user;
    },
    addOrganization(fields) {
      const organization: FakeOrganization = {
        name: 'Example Contractor AS',
        seats: 10,
        licenseExpiry: new Date(getTimeMs() + 365 * millisecondsInDay).toISOString(),
        domains: [],
        removedEmails: [],
        ...fields,
      };
      server.organizations.push(organization);
      return organization;
    },
    revokeTokens: () => usersByToken.clear(),
    async fetch(request) {
      try {
        return await routeRequest(request);
      } catch (error) {
        if (!(error instanceof RouteError)) throw error;
        const body: ErrorBody = { code: error.code, message: error.message };
        return createJsonResponse(body, error.status);
      }
    },
  };
  return server;
}
