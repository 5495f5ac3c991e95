const { loadConfig } = require('../config');
const { importRegion } = require('./importRegion');

let isActivating = false;

function reportProgress(line) {
  console.log(`[${process.uptime().toFixed(0).padStart(4)} s] ${line}`);
}

function reportFailure(cause) {
  const outcome = isActivating
    ? 'The new data may be partly active; import again.'
    : 'The previous data is unchanged.';
  console.error(`Import failed: ${cause}\n${outcome}`);
  process.exitCode = 1;
}

/** PostgreSQL rolls back when the connection closes. Activation is short and is left to finish. */
function handleStopSignal(signal) {
  if (!isActivating) {
    reportFailure(`Interrupted by ${signal}.`);
    process.exit();
  }
}

async function runImport(args) {
  if (args.length !== 1) {
    throw new Error('Expected one argument. Usage: npm run import -- FILE.osm.pbf');
  }
  const { databaseUrl, routingDataDirectory } = loadConfig();
  const placeCount = await importRegion({
    extractPath: args[0],
    databaseUrl,
    routingDataDirectory,
    reportProgress,
    onActivate: () => {
      isActivating = true;
    },
  });
  const peakMegabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  reportProgress(`Imported ${placeCount} places; peak Node memory ${peakMegabytes} MB`);
}

process.on('SIGINT', handleStopSignal);
process.on('SIGTERM', handleStopSignal);
runImport(process.argv.slice(2)).catch((error) => reportFailure(error.message));
