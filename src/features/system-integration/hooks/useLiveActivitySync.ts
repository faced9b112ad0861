import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { useRecitePlayback } from '@/speech/useRecitePlayback';
import { useSetting } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { useTaskQueue } from './useTaskQueue';
import { createLiveActivityContent } from '../domain/liveActivityContent';

/** `updateActivity` and `endActivity` reject only on a dismissal during the call. */
function ignoreDismissal(): void {}

/** Shows a Live Activity from the start of Recite's playback to its end. */
export function useLiveActivitySync(): void {
  const { t, i18n } = useTranslation(['systemIntegration', 'common']);
  const { liveActivity, openSystemSettings } = useServices();
  const showToast = useShowToast();
  const enqueueTask = useTaskQueue();
  const preferences = useReadingPreferences();
  const playback = useRecitePlayback();
  const isEnabled = useSetting('showLiveActivity');
  const content = useMemo(
    () => (isEnabled && playback ? createLiveActivityContent(i18n, preferences, playback) : null),
    [isEnabled, playback, i18n, preferences],
  );
  const isActive = content !== null;

  const startActivity = useEffectEvent(() => {
    if (!liveActivity || !content) return;
    enqueueTask(() => liveActivity.startActivity(content)).catch(() =>
      showToast({
        message: t('liveActivityFailed'),
        action: { label: t('common:openSystemSettings'), onPress: openSystemSettings },
      }),
    );
  });
  const endActivity = useEffectEvent(() => {
    if (liveActivity) enqueueTask(liveActivity.endActivity).catch(ignoreDismissal);
  });

  // An activity outlives a process that is killed during playback.
  useEffect(() => {
    if (isEnabled) endActivity();
  }, [isEnabled]);

  useEffect(() => {
    if (!isActive) return undefined;
    startActivity();
    return () => endActivity();
  }, [isActive]);

  useEffect(() => {
    if (liveActivity && content)
      enqueueTask(() => liveActivity.updateActivity(content)).catch(ignoreDismissal);
  }, [liveActivity, content, enqueueTask]);
}
