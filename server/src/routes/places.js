const express = require('express');
const { z } = require('zod');

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

const searchSchema = z
  .object({
    query: z.string().trim().min(1).max(200),
    biasLat: latitudeSchema.optional(),
    biasLng: longitudeSchema.optional(),
  })
  .refine(
    ({ biasLat, biasLng }) => (biasLat === undefined) === (biasLng === undefined),
    'Expected both biasLat and biasLng, or neither',
  );

const distancesSchema = z.object({
  originLat: latitudeSchema,
  originLng: longitudeSchema,
  mode: z.enum(['driving', 'walking']),
  points: z.array(pointSchema).min(1).max(24),
});

function createPlaceRoutes({ geocoder, router }) {
  const routes = express.Router();

  routes.post('/search', async (request, response) => {
    const { query, biasLat, biasLng } = searchSchema.parse(request.body);
    const bias = biasLat === undefined ? null : { lat: biasLat, lng: biasLng };
    response.json(await geocoder.searchPlaces(query, bias));
  });

  routes.post('/reverse', async (request, response) => {
    response.json({ address: await geocoder.reverseGeocode(pointSchema.parse(request.body)) });
  });

  routes.post('/distances', async (request, response) => {
    response.json(await router.getDistances(distancesSchema.parse(request.body)));
  });

  return routes;
}

module.exports = { createPlaceRoutes };
