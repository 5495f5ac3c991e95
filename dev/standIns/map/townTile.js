import { createSeededRandom } from '../random';

// SVG paths of one square tile of an invented town, repeated 3 × 3 times around the tile at (0, 0).

const BLOCK_SIZE = 56;
const BLOCKS_PER_SIDE = 16;
const BLOCKS_PER_AVENUE = 4;
const SETBACK = 8;
const PARK_SHARE = 0.07;
const BUILDING_SHARE = 0.55;

export const TILE_SIZE = BLOCK_SIZE * BLOCKS_PER_SIDE;

const TILE_OFFSETS = [-TILE_SIZE, 0, TILE_SIZE];
const BLOCK_INDEXES = Array.from({ length: BLOCKS_PER_SIDE }, (_, index) => index);

/** Each shape is `{x, y, commands}`: a start point and relative path commands. */
function buildRepeatedPath(shapes) {
  return TILE_OFFSETS.flatMap((left) =>
    TILE_OFFSETS.flatMap((top) => shapes.map(({ x, y, commands }) => `M${left + x} ${top + y}${commands}`)),
  ).join('');
}

function buildRectangle(x, y, width, height) {
  return { x, y, commands: `h${width}v${height}h${-width}z` };
}

function buildGridLines(indexes) {
  return indexes.flatMap((index) => [
    { x: index * BLOCK_SIZE, y: 0, commands: `v${TILE_SIZE}` },
    { x: 0, y: index * BLOCK_SIZE, commands: `h${TILE_SIZE}` },
  ]);
}

function buildBlocks() {
  const getRandom = createSeededRandom(20_270);
  const getInteger = (min, max) => Math.round(min + getRandom() * (max - min));
  const lotSize = BLOCK_SIZE - 2 * SETBACK;
  const parks = [];
  const buildings = [];

  for (const column of BLOCK_INDEXES) {
    for (const row of BLOCK_INDEXES) {
      const [left, top] = [column * BLOCK_SIZE, row * BLOCK_SIZE];
      if (getRandom() < PARK_SHARE) {
        parks.push(buildRectangle(left, top, BLOCK_SIZE, BLOCK_SIZE));
      } else if (getRandom() < BUILDING_SHARE) {
        const [width, height] = [getInteger(16, lotSize), getInteger(18, lotSize)];
        const x = left + SETBACK + getInteger(0, lotSize - width);
        const y = top + SETBACK + getInteger(0, lotSize - height);
        buildings.push(buildRectangle(x, y, width, height));
      }
    }
  }
  return { parks, buildings };
}

const { parks, buildings } = buildBlocks();

export const TOWN_PATHS = {
  parks: buildRepeatedPath(parks),
  buildings: buildRepeatedPath(buildings),
  streets: buildRepeatedPath(buildGridLines(BLOCK_INDEXES)),
  avenues: buildRepeatedPath(
    buildGridLines(BLOCK_INDEXES.filter((index) => index % BLOCKS_PER_AVENUE === 1)),
  ),
  // Both curves end one tile away with their starting direction, so that neighbouring tiles join smoothly.
  river: buildRepeatedPath([{ x: 175, y: 0, commands: 'c-50 130 -170 190 -150 370s252 260 150 526' }]),
  highway: buildRepeatedPath([{ x: 0, y: 84, commands: 'c150 -20 260 90 448 90s298 -70 448 -90' }]),
};
