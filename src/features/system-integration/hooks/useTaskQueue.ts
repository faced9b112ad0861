import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';

type Task = () => Promise<void>;

/** Returns a stable function that runs `task` after each earlier task has settled. */
export function useTaskQueue(): (task: Task) => Promise<void> {
  return useMutation({ scope: { id: useId() }, mutationFn: (task: Task) => task() }).mutateAsync;
}
