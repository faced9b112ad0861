import { useLiveActivitySync } from './hooks/useLiveActivitySync';
import { useSearchIndexSync } from './hooks/useSearchIndexSync';
import { useSystemLinks } from './hooks/useSystemLinks';
import { useWidgetSync } from './hooks/useWidgetSync';

/** Synchronises the system features with the app. It must mount after the root navigator. */
export function SystemIntegration(): null {
  useSystemLinks();
  useWidgetSync();
  useSearchIndexSync();
  useLiveActivitySync();
  return null;
}
