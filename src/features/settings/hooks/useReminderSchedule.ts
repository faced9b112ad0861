import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import { useSettingControl } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { planReminders } from '../domain/planReminders';

/** Keeps scheduling off the start-up path, and debounces changes from the time picker. */
const SCHEDULING_DELAY_MS = 2000;

/** Keeps the pending notifications equal to the plan, and turns the reminder off without permission. */
export function useReminderSchedule(): void {
  const { t, i18n } = useTranslation(['settings', 'common']);
  const { notifier, openSystemSettings } = useServices();
  const showToast = useShowToast();
  const preferences = useReadingPreferences();
  const { value: time, onChange: setTime } = useSettingControl('notifyTime');
  const scheduledJsonRef = useRef<string | null>(null);

  async function scheduleReminders(): Promise<void> {
    const isEnabled = time !== null && (await notifier.hasPermission());
    if (time !== null && !isEnabled) {
      setTime(null);
      showToast({
        message: t('reminder.revoked'),
        action: { label: t('common:openSystemSettings'), onPress: openSystemSettings },
      });
    }

    const reminders = isEnabled ? planReminders(i18n, preferences, time, Date.now()) : [];
    const remindersJson = JSON.stringify(reminders);
    if (remindersJson === scheduledJsonRef.current) return;
    // After a failure the pending notifications are unknown, so the next run must replace them.
    scheduledJsonRef.current = null;
    await notifier.replaceReminders(reminders, t('reminder.label'));
    scheduledJsonRef.current = remindersJson;
  }

  const { mutate: updateSchedule } = useMutation({
    // Mutations with the same scope run in sequence.
    scope: { id: 'reminders' },
    mutationFn: scheduleReminders,
    onError: (): void =>
      showToast({
        message: t('reminder.schedulingFailed'),
        action: { label: t('common:retry'), onPress: () => updateSchedule() },
      }),
  });

  useEffect(() => {
    const timeoutId = setTimeout(() => updateSchedule(), SCHEDULING_DELAY_MS);
    // Leaving the foreground suspends the timeout, and returning may reveal a revoked permission.
    const subscription = AppState.addEventListener('change', () => updateSchedule());
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [time, preferences, updateSchedule]);
}
