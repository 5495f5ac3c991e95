const fs = require('node:fs/promises');
const path = require('node:path');
const { pipeline } = require('node:stream/promises');
const { from: copyFrom } = require('pg-copy-streams');
const { buildPlaceRow } = require('./buildPlaceRow');
const { classifyFeature } = require('./classifyFeature');

const BATCH_SIZE = 5000;
const PROGRESS_INTERVAL = 100_000;

async function runSqlFile(client, fileName) {
  await client.query(await fs.readFile(path.join(__dirname, 'sql', fileName), 'utf8'));
}

function formatCsvValue(value) {
  return value === undefined ? '' : `"${String(value).replaceAll('"', '""')}"`;
}

/** `rows` is a non-empty array of objects with the same keys, which are the column names. */
async function copyRows(client, table, rows) {
  const csv = rows.map((row) => `${Object.values(row).map(formatCsvValue).join(',')}\n`).join('');
  const columns = Object.keys(rows[0]).join(', ');
  await pipeline([csv], client.query(copyFrom(`COPY ${table} (${columns}) FROM STDIN (FORMAT csv)`)));
}

async function* batchFeatureRows(features) {
  let rows = [];
  for await (const feature of features) {
    const row = classifyFeature(feature);
    if (row && rows.push(row) === BATCH_SIZE) {
      yield rows;
      rows = [];
    }
  }
  if (rows.length > 0) {
    yield rows;
  }
}

async function* batchPlaceRows(client) {
  for (;;) {
    const { rows } = await client.query(`FETCH ${BATCH_SIZE} FROM located_features`);
    if (rows.length === 0) {
      return;
    }
    yield rows.map(buildPlaceRow);
  }
}

async function copyBatches(client, table, batches, reportCount) {
  let rowCount = 0;
  for await (const rows of batches) {
    await copyRows(client, table, rows);
    rowCount += rows.length;
    if (rowCount % PROGRESS_INTERVAL === 0) {
      reportCount(rowCount);
    }
  }
  return rowCount;
}

/**
 * Builds the search tables beside the ones being served. `client` must be in a transaction.
 *
 * @param {AsyncIterable<object>} features GeoJSON features from `readFeatures`.
 * @returns {Promise<number>} The number of places.
 */
async function loadSearchData({ client, features, reportProgress }) {
  await runSqlFile(client, 'createTables.sql');

  reportProgress('Reading names and addresses');
  const featureCount = await copyBatches(client, 'features', batchFeatureRows(features), (count) =>
    reportProgress(`Read ${count} features`),
  );
  if (featureCount === 0) {
    throw new Error('The extract contains no named places, streets or addresses.');
  }

  reportProgress(`Assigning cities and streets to ${featureCount} features`);
  await runSqlFile(client, 'locateFeatures.sql');
  const placeCount = await copyBatches(client, 'map_import.places', batchPlaceRows(client), (count) =>
    reportProgress(`Stored ${count} places`),
  );

  reportProgress(`Indexing ${placeCount} places`);
  await runSqlFile(client, 'indexPlaces.sql');
  return placeCount;
}

/** Takes effect when the transaction of `client` commits. Renaming locks no table, so no request waits for it. */
async function activateSearchData(client) {
  await deleteReplacedSearchData(client);
  await client.query(`
    CREATE SCHEMA IF NOT EXISTS map_data;
    ALTER SCHEMA map_data RENAME TO map_replaced;
    ALTER SCHEMA map_import RENAME TO map_data`);
}

async function deleteReplacedSearchData(client) {
  await client.query('DROP SCHEMA IF EXISTS map_replaced CASCADE');
}

module.exports = { activateSearchData, deleteReplacedSearchData, loadSearchData };
