import { I18N_INSTANCES } from '@/i18n/i18n';

import {
  createAccountDeletionSchema,
  createEmailSchema,
  createQuoteSchema,
  createSignInSchema,
} from './accountSchemas';
import openApi from '../../../server/openapi.json';

const { t } = I18N_INSTANCES.en;
const { schemas } = openApi.components;

const VALID_VALUES = {
  email: 'worker@example.com',
  password: 'secret',
  company: 'Example AS',
  seats: '5',
  message: '',
};

function parseValues(createSchema, values) {
  return createSchema(t).safeParse({ ...VALID_VALUES, ...values });
}

test.each([
  ['LoginRequest', 'email', createSignInSchema],
  ['LoginRequest', 'password', createSignInSchema],
  ['PasswordLinkRequest', 'email', createEmailSchema],
  ['SeatRequest', 'email', createEmailSchema],
  ['AccountDeletionRequest', 'password', createAccountDeletionSchema],
  ['QuoteRequest', 'company', createQuoteSchema],
  ['QuoteRequest', 'message', createQuoteSchema],
])('%s.%s has the maximum length of the OpenAPI file', (schemaName, field, createSchema) => {
  const { maxLength } = schemas[schemaName].properties[field];
  const longestText = '@example.com'.padStart(maxLength, 'a');

  expect(parseValues(createSchema, { [field]: longestText }).success).toBe(true);
  expect(parseValues(createSchema, { [field]: `a${longestText}` }).success).toBe(false);
});

test('QuoteRequest.seats has the range of the OpenAPI file', () => {
  const { minimum, maximum } = schemas.QuoteRequest.properties.seats;
  const results = [minimum - 1, minimum, maximum, maximum + 1].map(
    (seats) => parseValues(createQuoteSchema, { seats: String(seats) }).success,
  );
  expect(results).toEqual([false, true, true, false]);
});

test.each([
  [' 25 ', 25],
  ['1 000', 1000],
])('the seats "%s" are read as %d', (seats, expected) => {
  expect(parseValues(createQuoteSchema, { seats }).data.seats).toBe(expected);
});

test.each(['', ' ', '2.5', '2,5', '-3', '1e3', 'ten'])('the seats "%s" are rejected', (seats) => {
  expect(parseValues(createQuoteSchema, { seats }).error.issues[0].message).toBe(
    'Enter a whole number from 1 to 10000',
  );
});

test.each([
  [' Worker@Example.COM ', 'worker@example.com'],
  ['worker@vegvøling.example', 'worker@vegvøling.example'],
])('the address "%s" is read as %s', (email, expected) => {
  expect(parseValues(createEmailSchema, { email }).data).toEqual({ email: expected });
});

test.each(['worker', 'worker@example', 'worker@example,com', 'a b@example.com'])(
  'the address "%s" is rejected',
  (email) => {
    expect(parseValues(createEmailSchema, { email }).error.issues[0].message).toBe(
      'Enter an address such as name@company.no',
    );
  },
);

test('a password keeps its surrounding spaces', () => {
  expect(parseValues(createSignInSchema, { password: ' secret ' }).data.password).toBe(' secret ');
});
