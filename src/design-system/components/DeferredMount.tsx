import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` after the first commit, so that a screen appears before its long content. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isFirstCommit = useDeferredValue(false, true);
  return isFirstCommit ? null : children;
}
