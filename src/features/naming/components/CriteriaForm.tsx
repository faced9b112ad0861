import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { ChipGroup } from '@/design-system/components/ChipGroup';

import { CriteriaOptions } from './CriteriaOptions';
import type { CriteriaProps } from './criteriaProps';
import { countActiveOptions, type NameCriteria } from '../domain/criteria';

interface CriteriaFormProps extends CriteriaProps {
  /** Hides each control but the gender behind an Options button. */
  isCollapsible: boolean;
}

export function CriteriaForm({ isCollapsible, ...criteriaProps }: CriteriaFormProps): ReactElement {
  const { t } = useTranslation('naming');
  const [isExpanded, setIsExpanded] = useState(false);
  const { criteria, onChange } = criteriaProps;
  const optionCount = countActiveOptions(criteria);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <View className="max-w-full">
          <ChipGroup<NameCriteria['gender']>
            label={t('genderFilter.label')}
            options={[
              { value: null, label: t('any') },
              { value: 'masculine', label: t('genderFilter.masculine') },
              { value: 'feminine', label: t('genderFilter.feminine') },
            ]}
            value={criteria.gender}
            onChange={(gender) => onChange({ gender })}
          />
        </View>
        {isCollapsible && (
          <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'options-outline'}
            label={optionCount > 0 ? t('activeOptions', { optionCount }) : t('options')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {(isExpanded || !isCollapsible) && <CriteriaOptions {...criteriaProps} />}
    </View>
  );
}
