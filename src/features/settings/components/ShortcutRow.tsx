import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import { SHORTCUT_CHARACTERS } from '@/catalog/shortcutCharacters';
import { AppText } from '@/design-system/components/AppText';
import { IconButton } from '@/design-system/components/IconButton';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useServices } from '@/platform/ServicesContext';
import { useUpdateUserData, useUserData } from '@/user-data/hooks';
import type { Shortcut } from '@/user-data/settings';
import { getSetting, setSetting } from '@/user-data/userData';

import { moveShortcut } from '../domain/moveShortcut';

export const ShortcutRow = memo(function ShortcutRow({
  shortcut,
}: {
  shortcut: Shortcut;
}): ReactElement {
  const { t } = useTranslation(['settings', 'home']);
  const { script } = useTheme();
  const { playHaptic } = useServices();
  const isCompact = useIsCompact();
  const updateData = useUpdateUserData();
  const index = useUserData((data) => getSetting(data, 'shortcuts').indexOf(shortcut));
  const isLast = useUserData((data) => getSetting(data, 'shortcuts').at(-1) === shortcut);
  const isShown = index >= 0;
  const name = t(`home:shortcut.${shortcut}`);

  function updateShortcuts(update: (shortcuts: Shortcut[]) => Shortcut[]): void {
    void updateData((data, now) =>
      setSetting(data, 'shortcuts', update(getSetting(data, 'shortcuts')), now),
    );
  }

  function toggleShortcut(): void {
    updateShortcuts((shortcuts) =>
      isShown ? shortcuts.filter((other) => other !== shortcut) : [...shortcuts, shortcut],
    );
    AccessibilityInfo.announceForAccessibility(
      t(isShown ? 'shortcuts.removed' : 'shortcuts.added', { name }),
    );
  }

  function moveToIndex(targetIndex: number): void {
    updateShortcuts((shortcuts) => moveShortcut(shortcuts, shortcut, targetIndex));
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(
      t('shortcuts.moved', { name, position: targetIndex + 1 }),
    );
  }

  return (
    <View className="min-h-14 flex-row items-center px-1">
      <IconButton
        icon={isShown ? 'remove-circle' : 'add-circle'}
        variant="plain"
        color={isShown ? 'negative' : 'positive'}
        label={t(isShown ? 'shortcuts.remove' : 'shortcuts.add', { name })}
        onPress={toggleShortcut}
      />
      {!isCompact && (
        <AppText aria-hidden variant="title" color="gold" className="pl-1 pr-3">
          {getChineseText(SHORTCUT_CHARACTERS[shortcut], script)}
        </AppText>
      )}
      <AppText className="flex-1">{name}</AppText>
      {isShown && (
        <>
          <IconButton
            icon="chevron-up"
            variant="plain"
            label={t('shortcuts.moveUp', { name })}
            disabled={index === 0}
            onPress={() => moveToIndex(index - 1)}
          />
          <IconButton
            icon="chevron-down"
            variant="plain"
            label={t('shortcuts.moveDown', { name })}
            disabled={isLast}
            onPress={() => moveToIndex(index + 1)}
          />
        </>
      )}
    </View>
  );
});
