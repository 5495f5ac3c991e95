import { z } from 'zod';

import { SAMPLE_NAMES } from './samples';

const pointSchema = z
  .string()
  .regex(/^-?[\d.]+, ?-?[\d.]+$/)
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]))
  .transform(([latitude, longitude]) => ({ latitude, longitude }));

const optionsSchema = z
  .object({
    sample: z.enum(SAMPLE_NAMES),
    network: z.literal('offline'),
    permission: z.enum(['granted', 'askable', 'denied']),
    position: z.union([z.literal('none').transform(() => null), pointSchema], 'Expected none or LAT,LNG'),
    purchase: z.enum(['cancelled', 'failed', 'unavailable']),
    fontScale: z.coerce.number().min(0.8).max(2),
    mapsApps: z.literal('none'),
    routing: z.literal('failed'),
    storage: z.enum(['full', 'pending']),
    api: z.string().regex(/^http:\/\/(localhost|127\.0\.0\.1):\d+\/?$/, 'Expected http://localhost:PORT'),
  })
  .partial();

/** Parses the URL parameters of docs/preview.md. Throws an error that names each invalid parameter. */
export function parsePreviewOptions(queryString) {
  const result = optionsSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) throw new Error(`Invalid URL parameters:\n${z.prettifyError(result.error)}`);
  return result.data;
}
