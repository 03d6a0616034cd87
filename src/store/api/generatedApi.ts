import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.loginRequest }),
    }),
    requestPasswordLink: build.mutation<RequestPasswordLinkApiResponse, RequestPasswordLinkApiArg>({
      query: (queryArg) => ({
        url: `/auth/password-link`,
        method: 'POST',
        body: queryArg.passwordLinkRequest,
      }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/auth/delete-account`,
        method: 'POST',
        body: queryArg.accountDeletionRequest,
      }),
    }),
    getLicense: build.query<GetLicenseApiResponse, GetLicenseApiArg>({
      query: () => ({ url: `/license` }),
    }),
    getSeats: build.query<GetSeatsApiResponse, GetSeatsApiArg>({
      query: () => ({ url: `/org/seats` }),
    }),
    addSeat: build.mutation<AddSeatApiResponse, AddSeatApiArg>({
      query: (queryArg) => ({ url: `/org/seats`, method: 'POST', body: queryArg.seatRequest }),
    }),
    updateSeat: build.mutation<UpdateSeatApiResponse, UpdateSeatApiArg>({
      query: (queryArg) => ({
        url: `/org/seats/${queryArg.memberId}`,
        method: 'PATCH',
        body: queryArg.seatUpdate,
      }),
    }),
    removeSeat: build.mutation<RemoveSeatApiResponse, RemoveSeatApiArg>({
      query: (queryArg) => ({ url: `/org/seats/${queryArg.memberId}`, method: 'DELETE' }),
    }),
    addDomain: build.mutation<AddDomainApiResponse, AddDomainApiArg>({
      query: (queryArg) => ({ url: `/org/domains`, method: 'POST', body: queryArg.domainRequest }),
    }),
    removeDomain: build.mutation<RemoveDomainApiResponse, RemoveDomainApiArg>({
      query: (queryArg) => ({ url: `/org/domains/${queryArg.domain}`, method: 'DELETE' }),
    }),
    requestQuote: build.mutation<RequestQuoteApiResponse, RequestQuoteApiArg>({
      query: (queryArg) => ({ url: `/quotes`, method: 'POST', body: queryArg.quoteRequest }),
    }),
    getCorridor: build.query<GetCorridorApiResponse, GetCorridorApiArg>({
      query: (queryArg) => ({
        url: `/roads/corridor`,
        params: {
          bbox: queryArg.bbox,
          tiles: queryArg.tiles,
          since: queryArg.since,
        },
      }),
    }),
    getCountyPage: build.query<GetCountyPageApiResponse, GetCountyPageApiArg>({
      query: (queryArg) => ({
        url: `/roads/county/${queryArg.countyNumber}`,
        params: {
          since: queryArg.since,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listCounties: build.query<ListCountiesApiResponse, ListCountiesApiArg>({
      query: (queryArg) => ({
        url: `/roads/counties`,
        params: {
          tile: queryArg.tile,
        },
      }),
    }),
    listMunicipalities: build.query<ListMunicipalitiesApiResponse, ListMunicipalitiesApiArg>({
      query: () => ({ url: `/roads/municipalities` }),
    }),
    getReferenceLinks: build.query<GetReferenceLinksApiResponse, GetReferenceLinksApiArg>({
      query: (queryArg) => ({
        url: `/roads/reference`,
        params: {
          roadCategory: queryArg.roadCategory,
          phase: queryArg.phase,
          roadNumber: queryArg.roadNumber,
          section: queryArg.section,
          subsection: queryArg.subsection,
          meter: queryArg.meter,
          municipalityNumber: queryArg.municipalityNumber,
          partKind: queryArg.partKind,
          partNumber: queryArg.partNumber,
          partMeter: queryArg.partMeter,
        },
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SignInApiResponse = /** status 200 Successful Response */ LicenseStatus;
export type SignInApiArg = {
  loginRequest: LoginRequest;
};
export type RequestPasswordLinkApiResponse = unknown;
export type RequestPasswordLinkApiArg = {
  passwordLinkRequest: PasswordLinkRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletionRequest: AccountDeletionRequest;
};
export type GetLicenseApiResponse = /** status 200 Successful Response */ LicenseStatus;
export type GetLicenseApiArg = void;
export type GetSeatsApiResponse = /** status 200 Successful Response */ OrganizationSeats;
export type GetSeatsApiArg = void;
export type AddSeatApiResponse = /** status 201 Successful Response */ OrganizationSeats;
export type AddSeatApiArg = {
  seatRequest: SeatRequest;
};
export type UpdateSeatApiResponse = /** status 200 Successful Response */ OrganizationSeats;
export type UpdateSeatApiArg = {
  memberId: string;
  seatUpdate: SeatUpdate;
};
export type RemoveSeatApiResponse = /** status 200 Successful Response */ OrganizationSeats;
export type RemoveSeatApiArg = {
  memberId: string;
};
export type AddDomainApiResponse = /** status 201 Successful Response */ OrganizationSeats;
export type AddDomainApiArg = {
  domainRequest: DomainRequest;
};
export type RemoveDomainApiResponse = /** status 200 Successful Response */ OrganizationSeats;
export type RemoveDomainApiArg = {
  domain: string;
};
export type RequestQuoteApiResponse = /** status 201 Successful Response */ QuoteReceipt;
export type RequestQuoteApiArg = {
  quoteRequest: QuoteRequest;
};
export type GetCorridorApiResponse = /** status 200 Successful Response */ Corridor;
export type GetCorridorApiArg = {
  /** west,south,east,north in degrees */
  bbox: string;
  /** Comma-separated `row:column` keys within `bbox`, nearest first */
  tiles?: string | null;
  /** The `changeToken` of an earlier response */
  since?: string | null;
};
export type GetCountyPageApiResponse = /** status 200 Successful Response */ CountyPage;
export type GetCountyPageApiArg = {
  countyNumber: number;
  /** The `changeToken` of an earlier response */
  since?: string | null;
  /** The `nextCursor` of the last page */
  cursor?: string | null;
};
export type ListCountiesApiResponse = /** status 200 Successful Response */ CountyList;
export type ListCountiesApiArg = {
  /** row:column */
  tile?: string | null;
};
export type ListMunicipalitiesApiResponse = /** status 200 Successful Response */ Municipality[];
export type ListMunicipalitiesApiArg = void;
export type GetReferenceLinksApiResponse = /** status 200 Successful Response */ ReferenceLinks;
export type GetReferenceLinksApiArg = {
  roadCategory: 'E' | 'R' | 'F' | 'K' | 'P' | 'S';
  phase: 'V' | 'A' | 'P' | 'F';
  roadNumber: number;
  section: number;
  subsection: number;
  meter: number;
  municipalityNumber?: number | null;
  partKind?: ('KD' | 'SD') | null;
  partNumber?: number | null;
  partMeter?: number | null;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type UserRecord = {
  id: string;
  email: string;
  orgId: string | null;
  isAdmin: boolean;
  trialStart: string;
  licenseState: 'trial' | 'active' | 'expired';
  /** The first instant at which the trial or site license is no longer valid. */
  licenseExpiry: string;
};
export type LicenseStatus = {
  /** A newly issued bearer token that replaces the stored one. */
  token: string;
  serverTime: string;
  user: UserRecord;
  /** What `user.licenseExpiry` refers to, also after it has expired. */
  kind: 'trial' | 'site';
  organizationName: string | null;
  /** The user's e-mail domain has a site license, but all its seats are in use. */
  isDomainSeatUnavailable: boolean;
};
export type ErrorBody = {
  code:
    | 'invalid_request'
    | 'not_found'
    | 'rate_limited'
    | 'database_unavailable'
    | 'internal_error'
    | 'invalid_email'
    | 'invalid_credentials'
    | 'invalid_token'
    | 'account_deleted'
    | 'wrong_password'
    | 'license_expired'
    | 'not_administrator'
    | 'seat_limit_reached'
    | 'already_member'
    | 'member_of_other_organization'
    | 'last_administrator'
    | 'invalid_domain'
    | 'public_domain'
    | 'domain_not_own'
    | 'domain_taken'
    | 'county_not_found'
    | 'county_not_imported';
  /** Technical English for developers; not shown to users. */
  message: string;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type PasswordLinkRequest = {
  email: string;
  /** Language of the mail and of the page that it links to. */
  language: 'en' | 'nb';
};
export type AccountDeletionRequest = {
  password: string;
};
export type Member = {
  id: string;
  email: string;
  isAdmin: boolean;
  /** The member has not opened the app since being added. The seat is in use nevertheless. */
  isPending: boolean;
};
export type OrganizationSeats = {
  id: string;
  name: string;
  /** The number of licensed seats. Each member occupies one. */
  seats: number;
  licenseExpiry: string;
  /** Administrators first, then by address. */
  members: Member[];
  domains: string[];
};
export type SeatRequest = {
  email: string;
  /** Language of the invitation, which only an address without an account receives. */
  language: 'en' | 'nb';
};
export type SeatUpdate = {
  isAdmin: boolean;
};
export type DomainRequest = {
  domain: string;
};
export type QuoteReceipt = {
  sentAt: string;
};
export type QuoteRequest = {
  company: string;
  seats: number;
  message: string;
};
export type ReferencePart = {
  kind: 'KD' | 'SD';
  number: number;
  anchorMeter: number;
};
export type RoadLink = {
  id: string;
  sequenceId: number;
  startPos: number;
  endPos: number;
  roadCategory: ('E' | 'R' | 'F' | 'K' | 'P' | 'S') | null;
  phase: ('V' | 'A' | 'P' | 'F') | null;
  roadNumber: number | null;
  section: number | null;
  subsection: number | null;
  fromMeter: number | null;
  toMeter: number | null;
  /** Latitude and longitude. */
  geometry: [number, number][];
  county: number;
  changedAt: string;
  municipalityNumber: number;
  referencePart: ReferencePart | null;
  startNodeId: string;
  endNodeId: string;
  travelDirection: 'both' | 'forward' | 'backward';
  roadType: 'road' | 'ramp' | 'roundabout' | 'footCycle' | 'ferry';
  structureType: ('tunnel' | 'bridge') | null;
  streetName: string | null;
};
export type CorridorTile = {
  key: string;
  /** The county with most links in the tile, or the nearest one; null far from Norway. */
  county: number | null;
  /** False if a county that is not imported yet might reach the tile. No links are sent. */
  isComplete: boolean;
};
export type Corridor = {
  links: RoadLink[];
  /** The first of the requested tiles. The others did not fit and must be requested again. */
  tiles: CorridorTile[];
  deletedIds: string[];
  /** False without a usable `since`: `links` is then the full content of the complete tiles. */
  isDelta: boolean;
  changeToken: string;
};
export type CoverageArea = {
  /** The tiles are complete once all of these counties are downloaded. */
  counties: number[];
  /** Row, first column and last column. */
  runs: [number, number, number][];
};
export type CountyPage = {
  links: RoadLink[];
  deletedIds: string[];
  /** If true, the county consists only of the links from this page on. */
  startsFullReload: boolean;
  /** Percent, including this page. */
  progress: number;
  nextCursor: string | null;
  /** Set on the last page. */
  changeToken: string | null;
  /** Set on the last page, unless it is unchanged since `since`. */
  coverage: CoverageArea[] | null;
};
export type County = {
  number: number;
  name: string;
  linkCount: number;
  /** Estimated size of a compressed full download. */
  downloadBytes: number;
  /** Size of the links as JSON. */
  storageBytes: number;
  /** Null until the county is imported. */
  changeToken: string | null;
};
export type CountyList = {
  counties: County[];
  /** The county of the `tile` parameter. */
  tileCounty: number | null;
};
export type Municipality = {
  number: number;
  name: string;
  county: number;
};
export type ReferenceLinks = {
  links: RoadLink[];
  /** False if a county that is not imported yet might have the reference. */
  isComplete: boolean;
};
export type Health = {
  status: 'ok';
  /** How far the road network is behind NVDB; null until a county is imported. */
  mirrorAgeSeconds: number | null;
};
export const {
  useSignInMutation,
  useRequestPasswordLinkMutation,
  useDeleteAccountMutation,
  useGetLicenseQuery,
  useGetSeatsQuery,
  useAddSeatMutation,
  useUpdateSeatMutation,
  useRemoveSeatMutation,
  useAddDomainMutation,
  useRemoveDomainMutation,
  useRequestQuoteMutation,
  useGetCorridorQuery,
  useGetCountyPageQuery,
  useListCountiesQuery,
  useListMunicipalitiesQuery,
  useGetReferenceLinksQuery,
  useGetHealthQuery,
} = injectedRtkApi;
