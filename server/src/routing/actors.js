const { Actor } = require('@valhallajs/valhallajs');
// Valhalla's generator of this configuration needs Python, so the file holds its output for version 3.9.2,
// reduced to the keys that are required, affect a matrix or are changed by engine.js.
const DEFAULT_CONFIG = require('./valhallaDefaults.json');

/**
 * The binding finds a native actor by the memory address of its Actor and never frees it, so an Actor created
 * at the address of a garbage-collected one would answer from the older one's tiles and configuration.
 */
const retainedActors = [];

/** Creates a silent Valhalla Actor on `archivePath`. `adjustConfig` may modify the default configuration. */
function createActor(archivePath, adjustConfig = () => {}) {
  const config = {
    ...structuredClone(DEFAULT_CONFIG),
    logging: { type: '' },
    mjolnir: { tile_extract: archivePath },
  };
  // Memory that is set aside for each target of a matrix. The default takes 3 GB of address space for 24 targets,
  // which can make a later fork fail with ENOMEM.
  config.thor.max_reserved_labels_count_bidir_dijkstras = 200_000;
  adjustConfig(config);
  const actor = new Actor(config);
  retainedActors.push(actor);
  return actor;
}

module.exports = { createActor };
