const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const tar = require('tar');
const { runCommand } = require('../runCommand');
const { getArchivePath } = require('./tileArchive');

const BUILD_DIRECTORY_PREFIX = 'tile-build-';

/** The package's `valhalla` command exits with 0 when a tool aborts, so it is used only to locate the tools. */
async function findToolDirectory() {
  const packageDirectory = path.dirname(require.resolve('@valhallajs/valhallajs'));
  const { bin } = JSON.parse(await fs.readFile(path.join(packageDirectory, 'package.json'), 'utf8'));
  const commandPath = path.join(packageDirectory, bin.valhalla);
  const { stdout } = await promisify(execFile)(process.execPath, [commandPath, 'print_bin_path']);
  return stdout.trim();
}

/** On an extract without roads, valhalla_build_tiles aborts on a temporary file that it never wrote. */
function explainBuildError(error) {
  throw error.message.includes('edge_shapes.bin: No such file')
    ? new Error('The extract contains no roads or paths, so routing tiles cannot be built.', { cause: error })
    : error;
}

async function writeArchive({ sortedPbfPath, buildDirectory, reportProgress }) {
  const toolDirectory = await findToolDirectory();
  const tileDirectory = path.join(buildDirectory, 'tiles');
  const config = {
    logging: { type: '' },
    mjolnir: { tile_dir: tileDirectory, admin: path.join(buildDirectory, 'admins.sqlite') },
  };
  const args = ['--inline-config', JSON.stringify(config), path.resolve(sortedPbfPath)];

  reportProgress('Reading country borders for routing');
  await runCommand(path.join(toolDirectory, 'valhalla_build_admins'), args);
  reportProgress('Building routing tiles');
  await runCommand(path.join(toolDirectory, 'valhalla_build_tiles'), args).catch(explainBuildError);

  const tilePaths = (await fs.readdir(tileDirectory, { recursive: true })).filter((name) =>
    name.endsWith('.gph'),
  );
  await tar.create({ file: getArchivePath(buildDirectory), cwd: tileDirectory, portable: true }, tilePaths);
  reportProgress(`Built ${tilePaths.length} routing tiles`);
}

/** Also removes what an interrupted import left behind. */
async function removeBuildDirectories(dataDirectory) {
  for (const name of await fs.readdir(dataDirectory)) {
    if (name.startsWith(BUILD_DIRECTORY_PREFIX)) {
      await fs.rm(path.join(dataDirectory, name), { recursive: true, force: true });
    }
  }
}

/**
 * Builds routing tiles beside the ones being served. `activate` replaces those in one rename; `discard`
 * deletes the new ones.
 *
 * @param {object} options
 * @param {string} options.sortedPbfPath Output of `osmium sort`.
 * @param {string} options.dataDirectory Created if absent.
 * @param {(line: string) => void} options.reportProgress
 * @returns {Promise<{activate: () => Promise<void>, discard: () => Promise<void>}>}
 */
async function buildTiles({ sortedPbfPath, dataDirectory, reportProgress }) {
  await fs.mkdir(dataDirectory, { recursive: true });
  const buildDirectory = await fs.mkdtemp(path.resolve(dataDirectory, BUILD_DIRECTORY_PREFIX));

  async function activate() {
    await fs.rename(getArchivePath(buildDirectory), getArchivePath(dataDirectory));
    await removeBuildDirectories(dataDirectory);
  }

  async function discard() {
    await fs.rm(buildDirectory, { recursive: true, force: true });
  }

  try {
    await writeArchive({ sortedPbfPath, buildDirectory, reportProgress });
  } catch (error) {
    await discard();
    throw error;
  }
  return { activate, discard };
}

module.exports = { buildTiles };
