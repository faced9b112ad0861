import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center p-10">
      <ActivityIndicator
        accessible
        accessibilityLabel={t('loading')}
        color={colors.foregroundSubtle}
      />
    </View>
  );
}
