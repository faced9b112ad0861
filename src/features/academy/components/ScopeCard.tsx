import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { ChoiceSheet } from '@/design-system/components/ChoiceSheet';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useUserData } from '@/user-data/hooks';
import { getProgress } from '@/user-data/progress';
import { ROUND_LENGTH } from '@/user-data/records';

import { ScopePreview } from './ScopePreview';
import { useScopeControl } from '../hooks/useScopeControl';

export function ScopeCard({ surnames }: { surnames: readonly Surname[] }): ReactElement {
  const { t } = useTranslation('academy');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scopeControl = useScopeControl();
  const knownCount = useUserData(
    ({ progress }) => surnames.filter(({ id }) => getProgress(progress, id).state !== 'new').length,
  );

  const selectedOption = scopeControl.options.find(({ value }) => value === scopeControl.value)!;
  const summary = `${selectedOption.description} · ${t('scope.knownCount', { count: knownCount })}`;
  const warning =
    surnames.length < ROUND_LENGTH &&
    t(scopeControl.value === 'markedLines' ? 'scope.markMoreLines' : 'scope.addMoreFavourites', {
      total: ROUND_LENGTH,
    });

  return (
    <>
      <Touchable
        aria-label={`${scopeControl.label}, ${selectedOption.label}`}
        accessibilityHint={warning || summary}
        onPress={() => setIsSheetOpen(true)}
        className="gap-3 rounded-lg bg-feature p-4"
      >
        <View className="gap-0.5">
          <View className="flex-row items-center gap-3">
            <View className="flex-1 gap-0.5">
              <AppText variant="overline" color="onFeatureAccent">
                {scopeControl.label}
              </AppText>
              <AppText
                variant="title"
                face={selectedOption.isUserText ? 'system' : undefined}
                color="onFeature"
              >
                {selectedOption.label}
              </AppText>
            </View>
            <View className="h-10 w-10 items-center justify-center rounded-full border border-featureOutline">
              <Icon name="chevron-down" color="onFeatureMuted" />
            </View>
          </View>
          <AppText variant="label" color="onFeatureMuted">
            {summary}
          </AppText>
        </View>
        <View className="border-t border-featureOutline pt-3">
          {warning ? (
            <AppText variant="label" color="onFeatureAccent">
              {warning}
            </AppText>
          ) : (
            <ScopePreview surnames={surnames} isRanked={scopeControl.value === 'top100'} />
          )}
        </View>
      </Touchable>
      <ChoiceSheet {...scopeControl} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
