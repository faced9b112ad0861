import { useTranslation } from 'react-i18next';

import { getStudyScope, listScopeSurnames } from '@/catalog/studyScope';
import { useStudyScopeData } from '@/catalog/useStudySurnames';
import type { RadioGroupProps } from '@/design-system/components/radioGroup';
import { useSetSetting, useUserData } from '@/user-data/hooks';
import { DEFAULT_LIST_ID } from '@/user-data/records';
import { useFavouriteLists } from '@/user-data/useFavouriteLists';

import { getScopeKey } from '../domain/getScopeKey';

const BUILT_IN_SCOPE_KINDS = ['top100', 'classic', 'all', 'markedLines'] as const;

/** Returns the props of a radio group that edits the study scope. */
export function useScopeControl(): RadioGroupProps<string> {
  const { t } = useTranslation(['academy', 'catalog']);
  const scopeData = useStudyScopeData();
  const saveSetting = useSetSetting();

  const builtInChoices = BUILT_IN_SCOPE_KINDS.map((kind) => ({
    scope: { kind },
    label: t(`scope.${kind}`),
    count: listScopeSurnames({ kind }, scopeData).length,
  }));
  const listChoices = useFavouriteLists().map(({ id, name, surnameIds }) => ({
    scope: { kind: 'list', listId: id } as const,
    label: name,
    count: surnameIds.length,
    isUserText: id !== DEFAULT_LIST_ID,
  }));
  const options = [...builtInChoices, ...listChoices].map(({ count, ...choice }) => ({
    ...choice,
    value: getScopeKey(choice.scope),
    description: t('catalog:surnameCount', { count }),
  }));

  return {
    label: t('scope.label'),
    options,
    value: getScopeKey(useUserData(getStudyScope)),
    onChange: (key) => saveSetting('studyScope', options.find(({ value }) => value === key)!.scope),
  };
}
