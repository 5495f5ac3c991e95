import { useRef, useState } from 'react';

/** Returns `[runTask, isRunning]`. `runTask(task)` does nothing while an earlier task runs, as on a double tap. */
export function useExclusiveTask() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
