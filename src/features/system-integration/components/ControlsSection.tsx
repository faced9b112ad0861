import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Columns } from '@/design-system/components/Columns';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useServices } from '@/platform/ServicesContext';
import { SYSTEM_ACTIONS } from '@/routes/systemActions';

import { GUIDE_PLATFORM } from '../guidePlatform';
import { GuideSection } from './GuideSection';

export function ControlsSection(): ReactElement {
  const { t } = useTranslation(['systemGuides', 'systemIntegration']);
  const { hasControls } = useServices().shortcutSupport;
  const isCompact = useIsCompact();
  const linkTo = useLinkTo();
  return (
    <GuideSection
      title={t(`${GUIDE_PLATFORM}.controls.title`)}
      steps={[t(`${GUIDE_PLATFORM}.controls.first`), t(`${GUIDE_PLATFORM}.controls.second`)]}
      isAvailable={hasControls}
    >
      <Columns columnCount={isCompact ? 1 : 2}>
        {SYSTEM_ACTIONS.map(({ name, icon }) => (
          <Touchable
            key={name}
            onPress={() => linkTo(`/${name}`)}
            className="grow flex-row items-center gap-2 rounded-lg border border-featureOutline bg-feature px-2.5 py-2"
          >
            <Icon name={icon} color="onFeatureAccent" />
            <View className="flex-1">
              <AppText variant="caption" color="onFeature">
                {t(`systemIntegration:action.${name}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </Columns>
    </GuideSection>
  );
}
