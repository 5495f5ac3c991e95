// Entry point of a worker process; workerProcess.js is the other side of the channel.
const { calculateDistances } = require('./distances');
const { createEngine } = require('./engine');

const [archivePath] = process.argv.slice(2);
const engine = createEngine(archivePath);

// Ctrl+C and service managers signal every process of the server. A worker must keep answering while the server
// drains; it exits when the server stops it or the channel closes.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});

process.on('message', async (request) => {
  try {
    process.send({ distances: await calculateDistances(engine, request) });
  } catch {
    // Valhalla's messages can reveal a position, if only as a tile ID, so none leaves this process.
    process.send({ distances: null });
  }
});
