import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system/components/IconButton';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import type { AcademyMode } from '@/routes/academyModes';

interface RoundHeaderProps {
  mode: AcademyMode;
  subtitle?: string;
}

export function RoundHeader({ mode, subtitle }: RoundHeaderProps): ReactElement {
  const { t } = useTranslation('academy');
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={t(`mode.${mode}`)}
      subtitle={subtitle}
      leading={
        <IconButton
          icon="close"
          variant="plain"
          label={t('round.leave')}
          onPress={() => navigation.goBack()}
          className="-ml-3 -mr-1"
        />
      }
    />
  );
}
