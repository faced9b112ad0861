import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import { SHORTCUT_CHARACTERS } from '@/catalog/shortcutCharacters';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { Columns } from '@/design-system/components/Columns';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { SHORTCUTS, type Shortcut } from '@/user-data/settings';

/** The tiles of Home. Empty slots keep the height constant, so the rows below do not move. */
export function ShortcutPreview({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactElement {
  const { t } = useTranslation('home');
  const { script } = useTheme();
  return (
    <View aria-hidden className="rounded-lg bg-backgroundMuted p-3">
      <Columns columnCount={3}>
        {shortcuts.map((shortcut) => (
          <Card key={shortcut} className="h-[72px] items-center justify-center">
            <AppText variant="title" color="gold">
              {getChineseText(SHORTCUT_CHARACTERS[shortcut], script)}
            </AppText>
            <AppText variant="barCaption">{t(`shortcut.${shortcut}`)}</AppText>
          </Card>
        ))}
        {Array.from({ length: SHORTCUTS.length - shortcuts.length }, (_, index) => (
          <View
            key={index}
            className="h-[72px] rounded-md border border-dashed border-outlineStrong"
          />
        ))}
      </Columns>
    </View>
  );
}
