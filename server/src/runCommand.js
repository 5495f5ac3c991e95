const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { text } = require('node:stream/consumers');

/**
 * Runs `file` with `args`, without a shell, and discards its standard output.
 * Resolves on exit code 0; otherwise rejects with the command's name and its standard error.
 */
async function runCommand(file, args) {
  const commandName = path.basename(file);
  const child = spawn(file, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  const [[exitCode, signal], stderr] = await Promise.all([once(child, 'close'), text(child.stderr)]).catch(
    (error) => {
      throw new Error(`${commandName} could not be started (${error.code}); is it installed?`, {
        cause: error,
      });
    },
  );
  if (exitCode !== 0) {
    const outcome = signal ? `was terminated by ${signal}` : `exited with code ${exitCode}`;
    throw new Error(`${commandName} ${outcome}: ${stderr.trim()}`);
  }
}

module.exports = { runCommand };
