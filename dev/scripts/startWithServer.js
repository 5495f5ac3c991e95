// Starts the real server, then the preview with that server as its `places` service.

const { spawn } = require('node:child_process');
const path = require('node:path');
const { createInterface } = require('node:readline');
const { parseArgs } = require('node:util');

const DEV_DIRECTORY = path.join(__dirname, '..');
const SERVER_ENTRY = path.join(DEV_DIRECTORY, '..', 'server', 'src', 'index.js');
const LISTENING_PATTERN = /^Listening on (\S+)$/;

const abortController = new AbortController();

/** Runs a Node script. When it exits, the other one is stopped too. */
function startProcess(args, env, stdout) {
  const child = spawn(process.execPath, args, {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['inherit', stdout, 'inherit'],
  });
  abortController.signal.addEventListener('abort', () => child.kill());
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 1;
    abortController.abort();
  });
  return child;
}

/** Resolves the server's URL once it listens. */
function startServer(previewPort) {
  const env = { HOST: '127.0.0.1', PREVIEW_ORIGIN: `http://localhost:${previewPort}` };
  const server = startProcess([SERVER_ENTRY], env, 'pipe');
  return new Promise((resolve) => {
    createInterface({ input: server.stdout }).on('line', (line) => {
      console.log(`Server: ${line}`);
      const match = LISTENING_PATTERN.exec(line);
      if (match) resolve(match[1]);
    });
  });
}

async function reportMissingRegion(serverUrl) {
  const response = await fetch(`${serverUrl}/health`);
  if (!response.ok) {
    console.warn(
      'The server has no imported region to serve, so search and road distances will fail.\n' +
        'Start PostgreSQL and run `npm run import -- FILE.osm.pbf`; see docs/server.md.',
    );
  }
}

async function startPreviewWithServer() {
  const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;
  const serverUrl = await startServer(port);
  await reportMissingRegion(serverUrl);
  const expoArgs = [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', port];
  startProcess(expoArgs, { EXPO_PUBLIC_PREVIEW_API_URL: serverUrl }, 'inherit');
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => abortController.abort());

startPreviewWithServer().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
  abortController.abort();
});
