import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { RowGroup } from '@/design-system/components/RowGroup';
import { Touchable } from '@/design-system/components/Touchable';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useServices } from '@/platform/ServicesContext';
import { LAUNCHER_ACTIONS } from '@/routes/systemActions';

import { AppIconImage } from './AppIconImage';
import { GuideSection } from './GuideSection';
import { useAppIcon } from '../hooks/useAppIcon';

const ICON_SIZE = 56;

export function LauncherMenuSection(): ReactElement {
  const { t } = useTranslation(['systemGuides', 'systemIntegration']);
  const { hasLauncherMenu } = useServices().shortcutSupport;
  const { currentIcon } = useAppIcon();
  const isCompact = useIsCompact();
  const linkTo = useLinkTo();
  return (
    <GuideSection
      title={t('launcher.title')}
      steps={[t('launcher.first'), t('launcher.second')]}
      isAvailable={hasLauncherMenu}
    >
      <View className={isCompact ? 'gap-3' : 'flex-row gap-3'}>
        <AppIconImage name={currentIcon} size={ICON_SIZE} />
        <View className={isCompact ? undefined : 'flex-1'}>
          <RowGroup>
            {LAUNCHER_ACTIONS.map(({ name, icon }) => (
              <Touchable
                key={name}
                onPress={() => linkTo(`/${name}`)}
                className="flex-row items-center gap-3 px-4 py-2"
              >
                <AppText className="flex-1">{t(`systemIntegration:action.${name}`)}</AppText>
                <Icon name={icon} />
              </Touchable>
            ))}
          </RowGroup>
        </View>
      </View>
    </GuideSection>
  );
}
