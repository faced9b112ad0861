import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/design-system/components/ActionRow';
import { RowGroup } from '@/design-system/components/RowGroup';

const GUIDES = [
  { route: 'UsageGuide', icon: 'help-circle-outline', tint: 'gold' },
  { route: 'WidgetGuide', icon: 'grid-outline', tint: 'teal' },
  { route: 'ShortcutGuide', icon: 'flash-outline', tint: 'indigo' },
  { route: 'Onboarding', icon: 'refresh-outline', tint: 'red' },
] as const;

export function GuidesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <RowGroup title={t('section.guides')}>
      {GUIDES.map(({ route, icon, tint }) => (
        <ActionRow
          key={route}
          icon={icon}
          tint={tint}
          label={t(`guide.${route}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </RowGroup>
  );
}
