import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTitle } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { useSettingControl } from '@/user-data/hooks';
import { useReadingPreferences } from '@/user-data/readingPreferences';

export function MySurnameButton({ surname }: { surname: Surname }): ReactElement {
  const { t } = useTranslation(['detail', 'common']);
  const preferences = useReadingPreferences();
  const showToast = useShowToast();
  const { value: mySurnameId, onChange: setMySurnameId } = useSettingControl('mySurnameId');
  const isMySurname = mySurnameId === surname.id;
  const color = isMySurname ? 'accent' : 'foregroundMuted';

  function toggleMySurname(): void {
    setMySurnameId(isMySurname ? null : surname.id);
    showToast({
      message: isMySurname
        ? t('mySurnameCleared')
        : t('mySurnameSet', { name: getTitle(surname, preferences) }),
      action: { label: t('common:undo.action'), onPress: () => setMySurnameId(mySurnameId) },
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isMySurname}
      aria-label={t('mySurname')}
      onPress={toggleMySurname}
      className="max-w-full justify-end"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1 rounded-full border bg-card px-3',
          isMySurname ? 'border-accent' : 'border-outlineStrong',
        )}
      >
        <Icon name={isMySurname ? 'checkmark' : 'add'} size="small" color={color} />
        <AppText variant="label" color={color} className="shrink">
          {t(isMySurname ? 'mySurname' : 'setMySurname')}
        </AppText>
      </View>
    </Touchable>
  );
}
