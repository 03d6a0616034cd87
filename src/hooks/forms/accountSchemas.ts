import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AccountDeletionRequest, LoginRequest, QuoteRequest } from '@/store/api/generatedApi';

// A test compares these limits with the server's OpenAPI file.
const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1024;
const MAX_COMPANY_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 2000;
const SEAT_RANGE = { min: 1, max: 10_000 };

/** Catches typing errors only. `z.email()` would reject domains with æ, ø or å. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Converts the text of a form's fields to the request `Body`. */
type FormSchema<Body> = z.ZodType<Body, Record<keyof Body, string>>;

function limitLength(t: TFunction, schema: z.ZodString, max: number): z.ZodString {
  return schema.max(max, { error: t('validation.tooLong', { max }), abort: true });
}

function createEmailField(t: TFunction): z.ZodString {
  return limitLength(t, z.string().trim().toLowerCase(), MAX_EMAIL_LENGTH)
    .min(1, t('validation.emailRequired'))
    .regex(EMAIL_PATTERN, t('apiError.invalid_email'));
}

function createPasswordField(t: TFunction): z.ZodString {
  return limitLength(t, z.string(), MAX_PASSWORD_LENGTH).min(1, t('validation.passwordRequired'));
}

export function createEmailSchema(t: TFunction): FormSchema<{ email: string }> {
  return z.object({ email: createEmailField(t) });
}

export function createSignInSchema(t: TFunction): FormSchema<LoginRequest> {
  return z.object({ email: createEmailField(t), password: createPasswordField(t) });
}

export function createAccountDeletionSchema(t: TFunction): FormSchema<AccountDeletionRequest> {
  return z.object({ password: createPasswordField(t) });
}

export function createQuoteSchema(t: TFunction): FormSchema<QuoteRequest> {
  const text = z.string().trim();
  const seatsError = t('validation.seatsOutOfRange', SEAT_RANGE);
  return z.object({
    company: limitLength(t, text, MAX_COMPANY_LENGTH).min(1, t('validation.companyRequired')),
    seats: z
      .string()
      .regex(/^[\d\s]+$/, seatsError)
      // Norwegian groups thousands with a space.
      .transform((digits) => Number(digits.replace(/\s/g, '')))
      .pipe(z.number(seatsError).min(SEAT_RANGE.min, seatsError).max(SEAT_RANGE.max, seatsError)),
    message: limitLength(t, text, MAX_MESSAGE_LENGTH),
  });
}
