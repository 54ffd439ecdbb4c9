import { useRef, useState } from 'react';

type RunTask = (task: () => Promise<unknown>) => Promise<void>;

/** Runs one task at a time and drops any other meanwhile, such as the second half of a double tap. */
export function useExclusiveTask(): { isRunning: boolean; runTask: RunTask } {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isLocked = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
