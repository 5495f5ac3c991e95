const { spawn } = require('node:child_process');
const { once } = require('node:events');
const readline = require('node:readline');
const { text } = require('node:stream/consumers');

/** Streams the tagged objects of a sorted extract as GeoJSON features with `@type` and `@id` properties. */
async function* readFeatures(sortedPbfPath) {
  const child = spawn(
    'osmium',
    [
      'export',
      '--output-format=geojsonseq',
      '--format-option=print_record_separator=false',
      '--attributes=type,id',
      sortedPbfPath,
    ],
    { stdio: ['ignore', 'pipe', 'pipe'] },
  );
  const completion = Promise.all([once(child, 'close'), text(child.stderr)]);
  try {
    for await (const line of readline.createInterface({ input: child.stdout })) {
      // An extract without features gives one empty line.
      if (line) {
        yield JSON.parse(line);
      }
    }
    const [[exitCode, signal], stderr] = await completion;
    if (exitCode !== 0) {
      throw new Error(`osmium export ended with ${signal ?? `code ${exitCode}`}: ${stderr.trim()}`);
    }
  } finally {
    child.kill();
  }
}

module.exports = { readFeatures };
