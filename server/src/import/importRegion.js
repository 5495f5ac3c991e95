const fs = require('node:fs/promises');
const path = require('node:path');
const { Client } = require('pg');
const { DatabaseUnavailableError } = require('../database');
const { buildTiles } = require('../routing/tiles');
const { runCommand } = require('../runCommand');
const { activateSearchData, deleteReplacedSearchData, loadSearchData } = require('./loadSearchData');
const { readFeatures } = require('./readFeatures');

async function connectExclusively(client) {
  // A lost connection also rejects the current or the next query, which reports it.
  client.on('error', () => {});
  await client.connect().catch((error) => {
    throw new DatabaseUnavailableError(error);
  });
  const { rows } = await client.query("SELECT pg_try_advisory_lock(hashtext('map_import')) AS is_locked");
  if (!rows[0].is_locked) {
    throw new Error('Another import into DATABASE_URL is running.');
  }
}

async function sortExtract(extractPath, sortedPbfPath) {
  if ((await fs.stat(extractPath)).size === 0) {
    throw new Error(`${extractPath} is empty.`);
  }
  await runCommand('osmium', [
    'sort',
    '--strategy=multipass',
    '--overwrite',
    '--output',
    sortedPbfPath,
    path.resolve(extractPath),
  ]);
}

/**
 * Replaces the search data and the routing tiles with those of an extract. Both are built in full before either
 * is activated, and the search data is built in one transaction, so a failure leaves the previous region serving.
 *
 * @param {() => void} options.onActivate Called just before the served data starts to change.
 * @returns {Promise<number>} The number of places.
 */
async function importRegion({ extractPath, databaseUrl, routingDataDirectory, reportProgress, onActivate }) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  // A fixed name, so that the next import overwrites what an interrupted one left.
  const sortedPbfPath = path.join(routingDataDirectory, 'import.osm.pbf');
  let tiles;
  await connectExclusively(client).catch(async (error) => {
    await client.end();
    throw error;
  });
  try {
    reportProgress(`Sorting ${extractPath}`);
    await fs.mkdir(routingDataDirectory, { recursive: true });
    await sortExtract(extractPath, sortedPbfPath);

    await client.query('BEGIN');
    const placeCount = await loadSearchData({
      client,
      features: readFeatures(sortedPbfPath),
      reportProgress,
    });
    tiles = await buildTiles({ sortedPbfPath, dataDirectory: routingDataDirectory, reportProgress });

    await activateSearchData(client);
    onActivate();
    await tiles.activate();
    await client.query('COMMIT');
    await deleteReplacedSearchData(client);
    return placeCount;
  } finally {
    await tiles?.discard();
    await fs.rm(sortedPbfPath, { force: true });
    await client.end();
  }
}

module.exports = { importRegion };
