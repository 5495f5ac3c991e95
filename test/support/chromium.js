const which = require('which');

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}

/** Playwright's launch options for the system's Chromium. */
function getLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-background-networking'] };
}

module.exports = { getLaunchOptions };
