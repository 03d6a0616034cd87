import type { TFunction } from 'i18next';
import { z, type ZodType } from 'zod';

import type { Municipality } from '@/domain/coverage/county';
import { formatMunicipality, parseMunicipality } from '@/domain/reference/municipalitySearch';
import { MAX_METER, parseMeter } from '@/domain/reference/parseMeter';
import { MAX_ROAD_NUMBER, MAX_SECTION_NUMBER } from '@/domain/reference/parseReference';
import {
  isNumberedPerMunicipality,
  type PartialReference,
  type RoadReference,
} from '@/domain/reference/roadReference';
import type { ReferencePartKind, RoadCategory, RoadPhase } from '@/domain/road/roadLink';

export type NumberFieldName =
  'roadNumber' | 'section' | 'subsection' | 'meter' | 'partNumber' | 'partMeter';

export interface ReferenceFormValues extends Record<NumberFieldName, string> {
  municipality: string;
  roadCategory: RoadCategory;
  phase: RoadPhase;
  partKind: ReferencePartKind | null;
}

/** The field values that show `reference`; an absent value gives an empty field. */
export function toFormValues(
  reference: Partial<PartialReference>,
  municipalities: Municipality[],
): ReferenceFormValues {
  const { municipalityNumber, referencePart } = reference;
  return {
    municipality: municipalityNumber ? formatMunicipality(municipalityNumber, municipalities) : '',
    roadCategory: reference.roadCategory ?? 'E',
    phase: reference.phase ?? 'V',
    roadNumber: String(reference.roadNumber ?? ''),
    section: String(reference.section ?? ''),
    subsection: String(reference.subsection ?? ''),
    meter: String(reference.meter ?? ''),
    partKind: referencePart?.kind ?? null,
    partNumber: String(referencePart?.number ?? ''),
    partMeter: String(referencePart?.meter ?? ''),
  };
}

/** Validates only the fields that are shown, which depend on the category and the part. */
export function createReferenceSchema(
  t: TFunction,
  municipalities: Municipality[],
): ZodType<RoadReference, ReferenceFormValues> {
  return z.custom<ReferenceFormValues>().transform((values, context) => {
    function rejectField(name: keyof ReferenceFormValues, message: string): never {
      context.addIssue({ code: 'custom', path: [name], message });
      return z.NEVER;
    }

    function readNumber(name: NumberFieldName, max: number): number {
      const number = /^\s*\d+\s*$/.test(values[name]) ? Number(values[name]) : 0;
      return number >= 1 && number <= max
        ? number
        : rejectField(name, t('referenceForm.invalidNumber', { max }));
    }

    function readMeter(name: NumberFieldName): number {
      return (
        parseMeter(values[name]) ??
        rejectField(name, t('referenceForm.invalidMeter', { max: MAX_METER }))
      );
    }

    function readMunicipality(): number | null {
      if (!isNumberedPerMunicipality(values.roadCategory) || values.municipality.trim() === '')
        return null;
      return (
        parseMunicipality(values.municipality, municipalities) ??
        rejectField('municipality', t('referenceForm.unknownMunicipality'))
      );
    }

    return {
      municipalityNumber: readMunicipality(),
      roadCategory: values.roadCategory,
      phase: values.phase,
      roadNumber: readNumber('roadNumber', MAX_ROAD_NUMBER),
      section: readNumber('section', MAX_SECTION_NUMBER),
      subsection: readNumber('subsection', MAX_SECTION_NUMBER),
      meter: readMeter('meter'),
      referencePart: values.partKind && {
        kind: values.partKind,
        number: readNumber('partNumber', MAX_SECTION_NUMBER),
        meter: readMeter('partMeter'),
      },
    };
  });
}
