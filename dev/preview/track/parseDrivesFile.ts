import { gunzipSync, strFromU8 } from 'fflate';
import { z } from 'zod';

import type { RecordedDrive } from './drives';

const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracy: z.number().nullable(),
  speed: z.number().nullable(),
  heading: z.number().nullable(),
  time: z.iso.datetime({ offset: true }),
});

const drivesSchema = z.array(z.object({ id: z.string(), fixes: z.array(fixSchema).min(1) })).min(1);

/** Reads the `.json` or `.json.gz` drives file that `npm run replay` takes. */
export function parseDrivesFile(fileName: string, bytes: Uint8Array): RecordedDrive[] {
  const text = strFromU8(fileName.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  const result = drivesSchema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`${fileName} is not a drives file: ${message} at [${path.join('.')}]`);
}
