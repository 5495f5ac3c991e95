/** A restartable timeout. */
export function createTimer(callback) {
  let timeoutId = null;

  function stop() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function start(delayMs) {
    stop();
    timeoutId = setTimeout(() => {
      timeoutId = null;
      callback();
    }, delayMs);
  }

  return { start, stop, isRunning: () => timeoutId !== null };
}
