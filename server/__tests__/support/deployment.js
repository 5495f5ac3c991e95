const { spawn } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { Client } = require('pg');
const { loadConfig } = require('../../src/config');

const SOURCE_DIRECTORY = path.join(__dirname, '..', '..', 'src');

async function runSql(databaseUrl, text) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect().catch((error) => {
    throw new Error(`Missing prerequisite: PostgreSQL at DATABASE_URL (${error.message || error.code})`);
  });
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** Runs an entry point of the server in its own process and collects stdout and stderr together. */
function startEntryPoint(entryPath, args, environment) {
  const child = spawn(process.execPath, [path.join(SOURCE_DIRECTORY, entryPath), ...args], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => {
      output += chunk;
      child.emit('output');
    });
  }
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function waitForOutput(pattern) {
    return new Promise((resolve, reject) => {
      const checkOutput = () => pattern.test(output) && resolve(output.match(pattern));
      child.on('output', checkOutput);
      checkOutput();
      completion.then(() => reject(new Error(`${entryPath} exited before printing ${pattern}:\n${output}`)));
    });
  }

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return completion;
  }

  return { pid: child.pid, completion, getOutput: () => output, waitForOutput, stop };
}

/** The commands of the server, bound to one database and one routing directory. */
function openDeployment({ databaseUrl, routingDataDirectory }) {
  const environment = { DATABASE_URL: databaseUrl, ROUTING_DATA_DIRECTORY: routingDataDirectory };

  function startImport(extractPath, overrides) {
    return startEntryPoint('import/index.js', [extractPath], { ...environment, ...overrides });
  }

  async function importExtract(extractPath) {
    const { exitCode, output } = await startImport(extractPath).completion;
    if (exitCode !== 0) {
      throw new Error(output);
    }
    return output;
  }

  /** `overrides` are environment variables. The defaults keep a developer's `.env` from applying. */
  async function startServer(overrides) {
    const server = startEntryPoint('index.js', [], {
      ...environment,
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '',
      TRUSTED_PROXY_COUNT: '',
      PREVIEW_ORIGIN: '',
      ...overrides,
    });
    const [, baseUrl] = await server.waitForOutput(/Listening on (\S+)\n/);
    return { ...server, baseUrl };
  }

  return { databaseUrl, routingDataDirectory, startImport, importExtract, startServer };
}

/** A new empty database and a temporary directory, which `destroy` deletes. */
async function createDeployment() {
  const adminUrl = loadConfig().databaseUrl;
  const databaseName = `nearmark_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = new URL(adminUrl);
  databaseUrl.pathname = databaseName;
  await runSql(adminUrl, `CREATE DATABASE ${databaseName}`);
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'nearmark-'));

  async function destroy() {
    await runSql(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    await fs.rm(directory, { recursive: true, force: true });
  }

  const routingDataDirectory = path.join(directory, 'routing');
  return { ...openDeployment({ databaseUrl: databaseUrl.href, routingDataDirectory }), directory, destroy };
}

/** A deployment with `extractPath` imported, and the output of that import. */
async function createImportedDeployment(extractPath) {
  const deployment = await createDeployment();
  try {
    return { ...deployment, importOutput: await deployment.importExtract(extractPath) };
  } catch (error) {
    await deployment.destroy();
    throw error;
  }
}

module.exports = { createDeployment, createImportedDeployment, openDeployment, runSql };
