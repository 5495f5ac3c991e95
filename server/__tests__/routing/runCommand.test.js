const { runCommand } = require('../../src/runCommand');

function runScript(script, ...args) {
  return runCommand(process.execPath, ['-e', script, ...args]);
}

test('resolves on exit code 0, however much the command prints', async () => {
  await expect(
    runScript('console.log("x".repeat(5e6)); console.error("x".repeat(5e6))'),
  ).resolves.toBeUndefined();
});

test('rejects with the exit code and the standard error', async () => {
  await expect(runScript('console.error("bad input"); process.exitCode = 3')).rejects.toThrow(
    'node exited with code 3: bad input',
  );
});

test('rejects when a signal terminates the command', async () => {
  await expect(runScript('process.kill(process.pid, "SIGKILL")')).rejects.toThrow('terminated by SIGKILL');
});

test('names a command that is not installed', async () => {
  await expect(runCommand('nearmark-absent-command', [])).rejects.toThrow(
    'nearmark-absent-command could not be started (ENOENT)',
  );
});

test('passes arguments as text, without a shell', async () => {
  const argument = '$HOME; exit 0';

  await expect(runScript('console.error(process.argv[1]); process.exitCode = 1', argument)).rejects.toThrow(
    argument,
  );
});
