// Entry point of a worker process; workerProcess.js is the other side of the channel.
const { calculateDistances } = require('./distances');
const { createEngine } = require('./engine');

const [archivePath] = process.argv.slice(2);
const engine = createEngine(archivePath);

process.on('message', async (request) => {
  try {
    process.send({ distances: await calculateDistances(engine, request) });
  } catch (error) {
    // Valhalla's messages can quote the request, so only the code leaves this process.
    process.send({ errorCode: error.code ?? error.name });
  }
});
