import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useSettingControl } from '@/user-data/hooks';
import { DEFAULT_SETTINGS, SHORTCUTS } from '@/user-data/settings';

import { ShortcutPreview } from './components/ShortcutPreview';
import { ShortcutRow } from './components/ShortcutRow';

export function HomeShortcutsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { value: shortcuts, onChange: setShortcuts } = useSettingControl('shortcuts');
  const isCompact = useIsCompact();
  const hiddenShortcuts = SHORTCUTS.filter((shortcut) => !shortcuts.includes(shortcut));

  return (
    <Screen
      header={<ScreenHeader title={t('shortcuts.title')} subtitle={t('shortcuts.subtitle')} />}
    >
      <ScrollContent>
        {!isCompact && <ShortcutPreview shortcuts={shortcuts} />}
        <RowGroup title={t('shortcuts.shown')}>
          {shortcuts.map((shortcut) => (
            <ShortcutRow key={shortcut} shortcut={shortcut} />
          ))}
          {shortcuts.length === 0 && (
            <AppText color="foregroundMuted" className="p-4">
              {t('shortcuts.empty')}
            </AppText>
          )}
        </RowGroup>
        {hiddenShortcuts.length > 0 && (
          <RowGroup title={t('shortcuts.hidden')}>
            {hiddenShortcuts.map((shortcut) => (
              <ShortcutRow key={shortcut} shortcut={shortcut} />
            ))}
          </RowGroup>
        )}
        {!shallow(shortcuts, DEFAULT_SETTINGS.shortcuts) && (
          <Button
            variant="text"
            label={t('shortcuts.reset')}
            onPress={() => setShortcuts(DEFAULT_SETTINGS.shortcuts)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
