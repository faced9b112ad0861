import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { Chip } from '@/design-system/components/Chip';
import { RowContent } from '@/design-system/components/RowContent';
import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';
import { useAnnouncement } from '@/design-system/hooks/useAnnouncement';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { formatLocalTime, setLocalTime } from '@/platform/localTime';
import { useServices } from '@/platform/ServicesContext';
import { useSettingControl } from '@/user-data/hooks';

import { useReminderSwitch } from '../hooks/useReminderSwitch';

/** The picker edits a time on this day, which has no daylight-saving transition. */
const PICKER_DATE = new Date(2027, 0, 1);

export function ReminderSection(): ReactElement {
  const { t, i18n } = useTranslation(['settings', 'common']);
  const { TimePicker, openSystemSettings } = useServices();
  const { colors } = useTheme();
  const { value: time, onChange: setTime } = useSettingControl('notifyTime');
  const { isDenied, ...switchControl } = useReminderSwitch();
  useAnnouncement(isDenied ? t('reminder.denied') : null);

  return (
    <RowGroup title={t('section.notifications')}>
      <SwitchRow
        icon="notifications-outline"
        tint="red"
        label={t('reminder.label')}
        description={t('reminder.description')}
        {...switchControl}
      />
      {time !== null && (
        <RowContent icon="time-outline" label={t('reminder.time')}>
          <TimePicker
            label={t('reminder.timeLabel')}
            locale={i18n.language}
            accentColor={colors.accent}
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
      {isDenied && (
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
