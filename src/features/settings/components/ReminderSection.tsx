import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ActionRow } from '@/design-system/components/ActionRow';
import { Chip } from '@/design-system/components/Chip';
import { RowContent } from '@/design-system/components/RowContent';
import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { formatLocalTime, setLocalTime } from '@/platform/localTime';
import { useServices } from '@/platform/ServicesContext';
import { useSettingControl } from '@/user-data/hooks';

const DEFAULT_TIME = '09:00';
/** The picker edits a time on this day, which has no daylight-saving transition. */
const PICKER_DATE = new Date(2027, 0, 1);

export function ReminderSection(): ReactElement {
  const { t, i18n } = useTranslation(['settings', 'common']);
  const { notifier, TimePicker, openSystemSettings } = useServices();
  const showToast = useShowToast();
  const { value: time, onChange: setTime } = useSettingControl('notifyTime');
  const [previousTime, setPreviousTime] = useState(DEFAULT_TIME);
  if (time !== null && time !== previousTime) setPreviousTime(time);

  const permissionRequest = useMutation({
    mutationFn: () => notifier.requestPermission(t('reminder.label')),
    onSuccess: (isGranted) => {
      if (isGranted) setTime(previousTime);
      else AccessibilityInfo.announceForAccessibility(t('reminder.denied'));
    },
    onError: () => showToast({ message: t('reminder.requestFailed') }),
  });

  return (
    <RowGroup title={t('section.notifications')}>
      <SwitchRow
        icon="notifications-outline"
        tint="red"
        label={t('reminder.label')}
        description={t('reminder.description')}
        value={time !== null || permissionRequest.isPending}
        onChange={(isOn) => (isOn ? permissionRequest.mutate() : setTime(null))}
      />
      {time !== null && (
        <RowContent icon="time-outline" label={t('reminder.time')}>
          <TimePicker
            label={t('reminder.timeLabel')}
            locale={i18n.language}
            value={setLocalTime(PICKER_DATE, time)}
            onChange={(date) => setTime(formatLocalTime(date))}
            renderButton={(timeText, openDialog) => (
              <Chip
                label={timeText}
                face="system"
                aria-label={`${t('reminder.timeLabel')}, ${timeText}`}
                onPress={openDialog}
              />
            )}
          />
        </RowContent>
      )}
      {time === null && permissionRequest.data === false && (
        <ActionRow
          icon="notifications-off-outline"
          label={t('common:openSystemSettings')}
          description={t('reminder.denied')}
          trailingIcon="open-outline"
          onPress={() => openSystemSettings()}
        />
      )}
    </RowGroup>
  );
}
