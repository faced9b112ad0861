import type { Shortcut } from '@/user-data/settings';

/** Returns `shortcuts` with `shortcut` at `targetIndex`. */
export function moveShortcut(
  shortcuts: readonly Shortcut[],
  shortcut: Shortcut,
  targetIndex: number,
): Shortcut[] {
  const result = shortcuts.filter((other) => other !== shortcut);
  result.splice(targetIndex, 0, shortcut);
  return result;
}
