import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/design-system/components/Button';
import { ChipGroup } from '@/design-system/components/ChipGroup';

import { CriteriaOptions, type CriteriaOptionsProps } from './CriteriaOptions';
import { countActiveOptions, type NameCriteria } from '../domain/criteria';
import { useCriteria } from '../hooks/useCriteria';

interface CriteriaFormProps extends CriteriaOptionsProps {
  /** Hides each control but the gender behind an Options button. */
  isCollapsible: boolean;
}

export function CriteriaForm({
  surname,
  isCollapsible,
  onChange,
}: CriteriaFormProps): ReactElement {
  const { t } = useTranslation('naming');
  const [isExpanded, setIsExpanded] = useState(false);
  const criteria = useCriteria();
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
      {(isExpanded || !isCollapsible) && <CriteriaOptions surname={surname} onChange={onChange} />}
    </View>
  );
}
