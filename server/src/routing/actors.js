const { Actor } = require('@valhallajs/valhallajs');
/** The keys that Valhalla requires or that we change, with the values of `valhalla_build_config` 3.9.2. */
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
  adjustConfig(config);
  const actor = new Actor(config);
  retainedActors.push(actor);
  return actor;
}

module.exports = { createActor };
