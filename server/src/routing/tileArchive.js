const fs = require('node:fs');
const path = require('node:path');

const ARCHIVE_FILE_NAME = 'tiles.tar';

/** A tar file ends with two 512-byte blocks of zeros. */
const END_OF_ARCHIVE = Buffer.alloc(1024);

/** The one file that holds a region's routing tiles. Every worker process maps it into memory. */
function getArchivePath(dataDirectory) {
  return path.resolve(dataDirectory, ARCHIVE_FILE_NAME);
}

function hasEndOfArchive(fileDescriptor, byteCount) {
  if (byteCount <= END_OF_ARCHIVE.length || byteCount % 512 !== 0) {
    return false;
  }
  const tail = Buffer.alloc(END_OF_ARCHIVE.length);
  fs.readSync(fileDescriptor, tail, { position: byteCount - tail.length });
  return tail.equals(END_OF_ARCHIVE);
}

/**
 * Valhalla reports absent tiles as "no route", so the archive is checked before it is used.
 *
 * @returns {{version: string|null, problem: string|null}} Exactly one is set. `version` changes whenever the
 *   file is replaced; `problem` is a sentence for the operator.
 */
function inspectArchive(archivePath) {
  let fileDescriptor;
  try {
    fileDescriptor = fs.openSync(archivePath);
    const { ino, size, mtimeMs } = fs.fstatSync(fileDescriptor);
    return hasEndOfArchive(fileDescriptor, size)
      ? { version: `${ino}:${size}:${mtimeMs}`, problem: null }
      : describeProblem('are truncated');
  } catch (error) {
    return describeProblem(error.code === 'ENOENT' ? 'are missing' : `cannot be read (${error.code})`);
  } finally {
    if (fileDescriptor !== undefined) {
      fs.closeSync(fileDescriptor);
    }
  }
}

function describeProblem(predicate) {
  return {
    version: null,
    problem: `The routing tiles (${ARCHIVE_FILE_NAME} in ROUTING_DATA_DIRECTORY) ${predicate}; run "npm run import -- FILE.osm.pbf".`,
  };
}

module.exports = { getArchivePath, inspectArchive };
