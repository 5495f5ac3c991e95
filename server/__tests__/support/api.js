const request = require('supertest');
const { TOWN } = require('../fixtures/town');

/** `target` is an Express app or a base URL. */
function postSearch(target, query, bias = TOWN.centre) {
  return request(target).post('/v1/search').send({ query, biasLat: bias?.lat, biasLng: bias?.lng });
}

function postDistances(target, points, mode = 'driving') {
  return request(target)
    .post('/v1/distances')
    .send({ originLat: TOWN.centre.lat, originLng: TOWN.centre.lng, mode, points });
}

async function searchNames(target, query, bias) {
  const response = await postSearch(target, query, bias).expect(200);
  return response.body.map(({ name }) => name);
}

module.exports = { postDistances, postSearch, searchNames };
