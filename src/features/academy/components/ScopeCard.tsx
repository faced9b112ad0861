import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCharacters } from '@/catalog/surnameText';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { ChoiceSheet } from '@/design-system/components/ChoiceSheet';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useUserData } from '@/user-data/hooks';
import { getProgress } from '@/user-data/progress';
import { ROUND_LENGTH } from '@/user-data/records';

import { useScopeControl } from '../hooks/useScopeControl';

/** Enough to fill one line on a tablet. */
const PREVIEW_SURNAME_COUNT = 48;

export function ScopeCard({ surnames }: { surnames: readonly Surname[] }): ReactElement {
  const { t } = useTranslation('academy');
  const { script } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scopeControl = useScopeControl();
  const progress = useUserData((data) => data.progress);

  const selectedOption = scopeControl.options.find(({ value }) => value === scopeControl.value)!;
  const knownCount = surnames.filter(({ id }) => getProgress(progress, id).state !== 'new').length;
  const summary = `${selectedOption.description} · ${t('scope.knownCount', { count: knownCount })}`;
  const warning =
    surnames.length < ROUND_LENGTH &&
    t(scopeControl.value === 'markedLines' ? 'scope.markMoreLines' : 'scope.addMoreFavourites', {
      total: ROUND_LENGTH,
    });
  const preview = surnames
    .slice(0, PREVIEW_SURNAME_COUNT)
    .map((surname) => getCharacters(surname, script))
    .join('  ');

  return (
    <>
      <Touchable
        aria-label={`${scopeControl.label}, ${selectedOption.label}`}
        accessibilityHint={warning || summary}
        onPress={() => setIsSheetOpen(true)}
        className="gap-3 rounded-lg bg-feature p-4"
      >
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
            <AppText variant="label" color="onFeatureMuted">
              {summary}
            </AppText>
          </View>
          <View className="rounded-full border border-featureOutline p-2">
            <Icon name="chevron-down" color="onFeatureMuted" />
          </View>
        </View>
        <View className="border-t border-featureOutline pt-3">
          {warning ? (
            <AppText variant="label" color="onFeatureAccent">
              {warning}
            </AppText>
          ) : (
            <AppText variant="heading" face="serif" color="onFeatureMuted" numberOfLines={1}>
              {preview}
            </AppText>
          )}
        </View>
      </Touchable>
      <ChoiceSheet {...scopeControl} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
