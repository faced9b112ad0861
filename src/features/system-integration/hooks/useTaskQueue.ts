import { useCallback, useRef } from 'react';

type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a stable function that runs `task` after each earlier task has settled. */
export function useTaskQueue(): EnqueueTask {
  const lastTask = useRef(Promise.resolve());
  return useCallback((task) => {
    lastTask.current = lastTask.current.then(task, task);
    return lastTask.current;
  }, []);
}
