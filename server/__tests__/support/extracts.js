const fs = require('node:fs/promises');
const { TOWN_OSM_PATH } = require('../fixtures/town');

const FIRST_EXTRA_NODE_ID = 1000;

function formatNode({ lat, lng, ...tags }, index) {
  const tagElements = Object.entries(tags).map(
    ([key, value]) => `<tag k="${key}" v="${value.replaceAll('&', '&amp;')}"/>`,
  );
  return `<node id="${FIRST_EXTRA_NODE_ID + index}" version="1" lat="${lat}" lon="${lng}">${tagElements.join('')}</node>`;
}

/**
 * Writes the town followed by `nodes`, each `{lat, lng, ...tags}`. Nodes after ways make the file unsorted.
 * `editTown` can change the town's XML first.
 */
async function writeTownWith(extractPath, nodes, editTown = (xml) => xml) {
  const townXml = editTown(await fs.readFile(TOWN_OSM_PATH, 'utf8'));
  await fs.writeFile(
    extractPath,
    townXml.replace('</osm>', () => `${nodes.map(formatNode).join('\n')}</osm>`),
  );
  return extractPath;
}

module.exports = { writeTownWith };
