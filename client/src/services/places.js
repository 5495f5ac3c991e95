import { create as createHttpClient } from 'axios';
import { z } from 'zod';

import { pointSchema } from '../domain/records';

const TIMEOUT_MS = 8000;

const searchResponseSchema = z.array(
  z.object({
    name: z.string(),
    address: z.string(),
    lat: pointSchema.shape.latitude,
    lng: pointSchema.shape.longitude,
    sourceRef: z.string(),
  }),
);
const reverseResponseSchema = z.object({ address: z.string() });
const distancesResponseSchema = z.array(
  z.object({ meters: z.number().nonnegative(), seconds: z.number().nonnegative() }).nullable(),
);

/** Converts a Retry-After header, which holds seconds or an HTTP date. Gives undefined for any other value. */
function parseRetryAfterMs(header) {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

/** Returns the places service backed by the server at `baseUrl`; see docs/server.md. */
export function createHttpPlaces({ baseUrl }) {
  const httpClient = createHttpClient({ baseURL: baseUrl });

  async function postRequest(path, body, responseSchema) {
    // On iOS the `timeout` option of axios limits inactivity, not the whole request.
    const abortController = new AbortController();
    const timerId = setTimeout(() => abortController.abort(), TIMEOUT_MS);
    try {
      const response = await httpClient.post(path, body, { signal: abortController.signal });
      return responseSchema.parse(response.data);
    } catch (cause) {
      const reason = abortController.signal.aborted ? `timeout after ${TIMEOUT_MS} ms` : cause.message;
      const error = new Error(`POST ${path} failed: ${reason}`, { cause });
      error.retryAfterMs = parseRetryAfterMs(cause.response?.headers['retry-after']);
      throw error;
    } finally {
      clearTimeout(timerId);
    }
  }

  return {
    searchPlaces(query, biasLat, biasLng) {
      return postRequest('/v1/search', { query, biasLat, biasLng }, searchResponseSchema);
    },
    reverseGeocode(lat, lng) {
      return postRequest('/v1/reverse', { lat, lng }, reverseResponseSchema);
    },
    getDistances(originLat, originLng, mode, points) {
      const body = { originLat, originLng, mode, points };
      return postRequest('/v1/distances', body, distancesResponseSchema.length(points.length));
    },
  };
}
