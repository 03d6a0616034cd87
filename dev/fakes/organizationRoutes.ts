import { getEmailDomain } from '@/domain/license/emailDomain';
import type {
  DomainRequest,
  OrganizationSeats,
  SeatRequest,
  SeatUpdate,
} from '@/store/api/generatedApi';

import {
  createUser,
  type FakeOrganization,
  type FakeUser,
  normalizeEmail,
  RouteError,
} from './accountRecords';

const PUBLIC_DOMAINS = ['gmail.com', 'hotmail.com', 'online.no', 'outlook.com'];

export interface AccountTables {
  users: FakeUser[];
  organizations: FakeOrganization[];
}

export function getMembers(tables: AccountTables, organization: FakeOrganization): FakeUser[] {
  return tables.users.filter((user) => user.organization === organization);
}

export function revokeAdministrator(tables: AccountTables, member: FakeUser): void {
  const hasOtherAdministrator = tables.users.some(
    (user) =>
      user !== member &&
      user.organization === member.organization &&
      user.isAdmin &&
      !user.isPending,
  );
  if (member.isAdmin && !hasOtherAdministrator) throw new RouteError(422, 'last_administrator');
  member.isAdmin = false;
}

function getMember(tables: AccountTables, organization: FakeOrganization, id: string): FakeUser {
  const member = getMembers(tables, organization).find((user) => user.id === id);
  if (member === undefined) throw new RouteError(404, 'not_found');
  return member;
}

function addSeat(tables: AccountTables, organization: FakeOrganization, email: string): void {
  const user = tables.users.find((candidate) => candidate.email === email);
  if (user?.organization === organization) throw new RouteError(422, 'already_member');
  if (user?.organization) throw new RouteError(422, 'member_of_other_organization');
  if (getMembers(tables, organization).length >= organization.seats) {
    throw new RouteError(409, 'seat_limit_reached');
  }
  const seat = { organization, isPending: true };
  if (user === undefined) tables.users.push(createUser(email, seat));
  else Object.assign(user, seat);
}

function validateDomain(tables: AccountTables, administrator: FakeUser, domain: string): void {
  if (!/^[^\s@]+\.[^\s@]+$/.test(domain)) throw new RouteError(422, 'invalid_domain');
  if (PUBLIC_DOMAINS.includes(domain)) throw new RouteError(422, 'public_domain');
  if (domain !== getEmailDomain(administrator.email)) throw new RouteError(422, 'domain_not_own');
  const owner = tables.organizations.find(({ domains }) => domains.includes(domain));
  if (owner && owner !== administrator.organization) throw new RouteError(422, 'domain_taken');
}

function describeSeats(tables: AccountTables, organization: FakeOrganization): OrganizationSeats {
  const { name, seats, licenseExpiry, domains } = organization;
  const members = getMembers(tables, organization)
    .map(({ id, email, isAdmin, isPending }) => ({ id, email, isAdmin, isPending }))
    .sort((a, b) => Number(b.isAdmin) - Number(a.isAdmin) || a.email.localeCompare(b.email));
  return { id: name, name, seats, licenseExpiry, members, domains };
}

/** Answers the routes under /org. */
export async function handleOrganizationRequest(
  tables: AccountTables,
  user: FakeUser,
  request: Request,
): Promise<OrganizationSeats> {
  const { organization } = user;
  if (organization === null || !user.isAdmin) throw new RouteError(403, 'not_administrator');
  const [, , collection, key] = decodeURIComponent(new URL(request.url).pathname).split('/');

  switch (`${request.method} ${collection}`) {
    case 'GET seats':
      break;
    case 'POST seats': {
      const { email }: SeatRequest = await request.json();
      addSeat(tables, organization, normalizeEmail(email));
      break;
    }
    case 'PATCH seats': {
      const { isAdmin }: SeatUpdate = await request.json();
      const member = getMember(tables, organization, key);
      if (isAdmin) member.isAdmin = true;
      else revokeAdministrator(tables, member);
      break;
    }
    case 'DELETE seats': {
      const member = getMember(tables, organization, key);
      revokeAdministrator(tables, member);
      member.organization = null;
      organization.removedEmails.push(member.email);
      break;
    }
    case 'POST domains': {
      const body: DomainRequest = await request.json();
      const domain = body.domain.trim().toLowerCase().replace(/^@/, '');
      validateDomain(tables, user, domain);
      organization.domains = [...new Set([...organization.domains, domain])].sort();
      break;
    }
    case 'DELETE domains':
      if (!organization.domains.includes(key)) throw new RouteError(404, 'not_found');
      organization.domains = organization.domains.filter((domain) => domain !== key);
      break;
    default:
      throw new RouteError(404, 'not_found');
  }
  return describeSeats(tables, organization);
}
