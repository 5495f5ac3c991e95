const { fork } = require('node:child_process');
const path = require('node:path');
const { RoutingUnavailableError } = require('./errors');

const WORKER_PATH = path.join(__dirname, 'worker.js');

/**
 * Starts a child process that calculates one request at a time. Valhalla runs there because its calls cannot be
 * cancelled, occupy libuv's thread pool, and can crash the process on damaged tiles.
 */
function startWorkerProcess(archivePath) {
  const child = fork(WORKER_PATH, [archivePath], {
    // The binding builds a separate engine, with its own memory, on every pool thread that it runs on.
    env: { ...process.env, UV_THREADPOOL_SIZE: '1' },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  let isRunning = true;
  let rejectCurrentRequest = () => {};
  const termination = new Promise((resolve) => {
    child.on('exit', (exitCode, signal) => resolve(signal ?? `exit code ${exitCode}`));
    child.on('error', (error) => resolve(error.code));
  }).then((cause) => {
    isRunning = false;
    rejectCurrentRequest(`The routing process stopped unexpectedly (${cause}).`);
  });

  /** After a rejection the process is in an unknown state and must be stopped. */
  function calculateDistances(request, timeoutMs) {
    let timer;
    return new Promise((resolve, reject) => {
      rejectCurrentRequest = (message) => reject(new RoutingUnavailableError(message));
      timer = setTimeout(rejectCurrentRequest, timeoutMs, `Routing timed out after ${timeoutMs} ms.`);
      child.once('message', ({ distances }) =>
        distances ? resolve(distances) : rejectCurrentRequest('Routing failed; the tiles may be damaged.'),
      );
      child.send(request);
    }).finally(() => clearTimeout(timer));
  }

  function stopProcess() {
    child.kill('SIGKILL');
    return termination;
  }

  return { calculateDistances, stopProcess, isRunning: () => isRunning };
}

module.exports = { startWorkerProcess };
