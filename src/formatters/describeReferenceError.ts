import type { TFunction } from 'i18next';

import { splitReference } from '@/domain/reference/formatReference';
import type { ReferenceParseError } from '@/domain/reference/parseReference';
import type { RoadReference } from '@/domain/reference/roadReference';
import { MAX_INPUT_LENGTH } from '@/domain/text/normalizeInput';
import type { ReferenceLookup } from '@/store/thunks/lookUpReference';

export interface LookupFailureMessage {
  title: string;
  message: string;
}

/** Why `parseReference` refused `text`. */
export function describeReferenceError(
  error: ReferenceParseError,
  text: string,
  t: TFunction,
): string {
  return t(text.length > MAX_INPUT_LENGTH ? 'navigate.tooLong' : `referenceError.${error}`);
}

export function describeLookupFailure(
  lookup: Exclude<ReferenceLookup, { status: 'found' }>,
  reference: RoadReference,
  t: TFunction,
): LookupFailureMessage {
  if (lookup.status === 'unavailable') {
    return {
      title: t('referenceLookup.unavailable'),
      message: t('referenceLookup.unavailableMessage'),
    };
  }

  const title = t('referenceLookup.notFound');
  const line = splitReference(reference).prefix;
  if (lookup.meterRange === null) {
    const key = reference.municipalityNumber === null ? 'unknownLine' : 'unknownLineInMunicipality';
    return { title, message: t(`referenceLookup.${key}`, { line }) };
  }

  const { fromMeter, toMeter } = lookup.meterRange;
  const { meter } = reference.referencePart ?? reference;
  const key = fromMeter < meter && meter < toMeter ? 'meterGap' : 'meterRange';
  return { title, message: t(`referenceLookup.${key}`, { line, fromMeter, toMeter }) };
}
