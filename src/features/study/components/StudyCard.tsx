import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getChineseText } from '@/catalog/localizedText';
import { SHORTCUT_CHARACTERS } from '@/catalog/shortcutCharacters';
import { ActivityCard } from '@/design-system/components/ActivityCard';
import { useTheme } from '@/design-system/theme/ThemeContext';

const ACTIVITIES = {
  academy: { routeName: 'Academy', tint: 'red' },
  handwriting: { routeName: 'Handwriting', tint: 'teal' },
  stats: { routeName: 'Stats', tint: 'indigo' },
  naming: { routeName: 'Naming', tint: 'gold' },
} as const;

interface StudyCardProps {
  activity: keyof typeof ACTIVITIES;
  status: string;
  isStatusMuted?: boolean;
}

export function StudyCard({
  activity,
  status,
  isStatusMuted = false,
}: StudyCardProps): ReactElement {
  const { t } = useTranslation(['study', 'home']);
  const { script } = useTheme();
  const navigation = useNavigation();
  const { routeName, tint } = ACTIVITIES[activity];
  return (
    <ActivityCard
      character={getChineseText(SHORTCUT_CHARACTERS[activity], script)}
      tint={tint}
      title={t(`home:shortcut.${activity}`)}
      description={t(`description.${activity}`)}
      status={status}
      statusColor={isStatusMuted ? 'foregroundSubtle' : tint}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
