/** Stands in for `AudioSession.startTimer` where `setTimeout` is never suspended. */
export function startForegroundTimer(callback: () => void, durationMs: number): () => void {
  const timeoutId = setTimeout(callback, durationMs);
  return () => clearTimeout(timeoutId);
}
