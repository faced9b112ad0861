import type { SystemActionName } from '../src/routes/systemActions';

/** Returns the name of the native type of an action, such as `DailyControl`. */
export function createTypeName(name: SystemActionName, suffix: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1) + suffix;
}
