import { lightFormat } from 'date-fns/lightFormat';

/** `2027-01-09 09:12` in the phone's time zone, the same in every language. */
export function formatTimestamp(isoTime: string): string {
  return lightFormat(isoTime, 'yyyy-MM-dd HH:mm');
}
