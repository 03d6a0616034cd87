import type { PartialReference } from './roadReference';

/** A written reference, split before the metre that changes along the link. */
interface ReferenceParts {
  /** `EV6 S78D1`, or `EV18 S53D1 m7191 KD3` on a junction part; empty for an unnumbered road. */
  prefix: string;
  meter: number | null;
}

export function splitReference(reference: PartialReference): ReferenceParts {
  const { roadCategory, phase, roadNumber, section, subsection, meter, referencePart } = reference;
  if (roadCategory === null) return { prefix: '', meter: null };

  const road = `${roadCategory}${phase ?? ''}${roadNumber ?? ''}`;
  if (roadNumber === null || section === null || subsection === null)
    return { prefix: road, meter: null };

  const mainLine = `${road} S${section}D${subsection}`;
  if (referencePart === null) return { prefix: mainLine, meter };
  return {
    prefix: `${mainLine} m${meter} ${referencePart.kind}${referencePart.number}`,
    meter: referencePart.meter,
  };
}

/** `KV1794 S2D1 m48`: for screens that show the municipality's name beside it. */
export function formatShortReference(reference: PartialReference): string {
  const { prefix, meter } = splitReference(reference);
  return meter === null ? prefix : `${prefix} m${meter}`;
}

export function formatMunicipalityNumber(municipalityNumber: number): string {
  return String(municipalityNumber).padStart(4, '0');
}

/** `3201 KV1794 S2D1 m48`: unique nationally, for copied, stamped and exported text. */
export function formatReference(reference: PartialReference): string {
  const text = formatShortReference(reference);
  if (reference.municipalityNumber === null) return text;
  return `${formatMunicipalityNumber(reference.municipalityNumber)} ${text}`;
}
