import type { ReactNode } from 'react';

// TODO: implement.
export function SpeechProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
