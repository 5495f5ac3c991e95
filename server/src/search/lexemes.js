/**
 * The format of the search index, shared by import and search.
 *
 * A lexeme is a field letter and a word: "nmarket" is "market" in a name. The GIN index holds each lexeme once
 * per scope of its place, as "scope:lexeme", so a lookup reads only the entries near the search bias.
 */
const FIELDS = { name: 'n', houseNumber: 'h', address: 'a' };

const WORLD_SCOPE = 'w';
/** Towns, postcodes and airports, which are looked up at any distance. */
const PROMINENT_SCOPE = 'p';

const FINE_GRID = { cellsPerDegree: 10 };
const COARSE_GRID = { cellsPerDegree: 1 };
/** A larger circle would cover too many cells of the fine grid. */
const MAX_FINE_RADIUS_METERS = 15_000;

const METERS_PER_DEGREE = 111_195;
/** Bounds the number of cells in a search near the poles. */
const MAX_GRID_LATITUDE = 80;

function formatCell({ cellsPerDegree }, row, column) {
  const columnCount = 360 * cellsPerDegree;
  return `${cellsPerDegree}/${row}/${(column + columnCount) % columnCount}`;
}

function listCellIndexes({ cellsPerDegree }, degrees, marginDegrees) {
  const first = Math.floor((degrees - marginDegrees) * cellsPerDegree);
  const last = Math.floor((degrees + marginDegrees) * cellsPerDegree);
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** The scopes of the cells of `grid` that lie within `radiusMeters` of a point. */
function listCells(grid, { lat, lng }, radiusMeters) {
  const latMargin = radiusMeters / METERS_PER_DEGREE;
  const lngMargin = latMargin / Math.cos((Math.min(Math.abs(lat), MAX_GRID_LATITUDE) * Math.PI) / 180);
  return listCellIndexes(grid, lat, latMargin).flatMap((row) =>
    listCellIndexes(grid, lng, lngMargin).map((column) => formatCell(grid, row, column)),
  );
}

function listScopesAround(point, radiusMeters) {
  return listCells(radiusMeters <= MAX_FINE_RADIUS_METERS ? FINE_GRID : COARSE_GRID, point, radiusMeters);
}

function listPlaceScopes(point, isProminent) {
  const cells = [FINE_GRID, COARSE_GRID].flatMap((grid) => listCells(grid, point, 0));
  return [...cells, WORLD_SCOPE, ...(isProminent ? [PROMINENT_SCOPE] : [])];
}

/** @param {import('./ranking').PlaceWords} words */
function listLexemes({ names, categories, houseNumber, streets, areas }) {
  return [
    ...new Set([
      ...[...names.flat(), ...categories].map((word) => FIELDS.name + word),
      ...houseNumber.map((word) => FIELDS.houseNumber + word),
      ...[...streets.flat(), ...areas].map((word) => FIELDS.address + word),
    ]),
  ];
}

module.exports = { FIELDS, PROMINENT_SCOPE, WORLD_SCOPE, listLexemes, listPlaceScopes, listScopesAround };
