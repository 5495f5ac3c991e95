// Fails unless the source maps that `expo export` wrote to dist/ are free of dev/ and test/ modules.

const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
// Source paths start at the repository root. Requiring the entry guards that assumption.
const ENTRY_SOURCE = '/client/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|client\/__tests__)\//;

function readSources(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
