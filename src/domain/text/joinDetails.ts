/** One line of metadata, without the details that are absent. */
export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
