import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import { SHORTCUT_CHARACTERS } from '@/catalog/shortcutCharacters';
import { AppText } from '@/design-system/components/AppText';
import { Columns } from '@/design-system/components/Columns';
import { Overline } from '@/design-system/components/Overline';
import { TouchableCard } from '@/design-system/components/TouchableCard';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useWindowLayout } from '@/design-system/hooks/useWindowLayout';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useSetting } from '@/user-data/hooks';
import { SHORTCUTS, type Shortcut } from '@/user-data/settings';

const SHORTCUT_ROUTES = {
  recite: 'Recite',
  academy: 'Academy',
  stats: 'Stats',
  handwriting: 'Handwriting',
  naming: 'Naming',
} as const;

export function ShortcutGrid(): ReactElement | null {
  const { t } = useTranslation('home');
  const { script, textScale } = useTheme();
  const navigation = useNavigation();
  const shortcuts = useSetting('shortcuts');
  const narrowColumnCount = useIsCompact() ? 2 : 3;
  const { isWide } = useWindowLayout();
  const fitsOneRow = isWide && textScale <= 1;

  function openShortcut(shortcut: Shortcut): void {
    if (shortcut === 'browse') navigation.navigate('Tabs', { screen: 'Browse' });
    else navigation.navigate(SHORTCUT_ROUTES[shortcut]);
  }

  if (shortcuts.length === 0) return null;
  return (
    <View className="gap-2">
      <Overline title={t('shortcuts')} />
      <Columns columnCount={fitsOneRow ? SHORTCUTS.length : narrowColumnCount}>
        {shortcuts.map((shortcut) => (
          <TouchableCard
            key={shortcut}
            aria-label={t(`shortcut.${shortcut}`)}
            onPress={() => openShortcut(shortcut)}
            className={clsx('grow items-center', isWide ? 'py-4' : 'py-1.5')}
          >
            <AppText variant={isWide ? 'display' : 'title'} color="gold">
              {getChineseText(SHORTCUT_CHARACTERS[shortcut], script)}
            </AppText>
            <AppText variant="label">{t(`shortcut.${shortcut}`)}</AppText>
          </TouchableCard>
        ))}
      </Columns>
    </View>
  );
}
