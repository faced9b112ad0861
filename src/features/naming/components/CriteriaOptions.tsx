import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Surname } from '@/catalog/types';
import { ELEMENTS } from '@/catalog/vocabulary';
import { Card } from '@/design-system/components/Card';

import { CharacterField } from './CharacterField';
import { OptionalChoice } from './OptionalChoice';
import {
  extractHanCharacters,
  validateAvoidedText,
  validateGenerationText,
  type NameCriteria,
} from '../domain/criteria';
import { useCriteria } from '../hooks/useCriteria';

const GIVEN_NAME_LENGTHS = [1, 2] as const;

export interface CriteriaOptionsProps {
  surname: Surname;
  onChange: (changes: Partial<NameCriteria>) => void;
}

export function CriteriaOptions({ surname, onChange }: CriteriaOptionsProps): ReactElement {
  const { t } = useTranslation(['naming', 'vocabulary']);
  const criteria = useCriteria();
  return (
    <Card className="gap-4 p-4">
      <CharacterField
        label={t('generation.label')}
        hint={t('generation.hint')}
        placeholder={t('generation.placeholder')}
        error={validateGenerationText(criteria)}
        value={criteria.generationText}
        onChangeText={(generationText) => onChange({ generationText })}
      />
      {extractHanCharacters(criteria.generationText).length > 0 && (
        <OptionalChoice<0 | 1>
          label={t('generation.position')}
          options={[
            { value: 0, label: t('generation.first') },
            { value: 1, label: t('generation.second') },
          ]}
          value={criteria.generationIndex}
          onChange={(generationIndex) => onChange({ generationIndex })}
        />
      )}
      <CharacterField
        label={t('avoided.label')}
        hint={t('avoided.hint')}
        placeholder={t('avoided.placeholder')}
        error={validateAvoidedText(criteria)}
        value={criteria.avoidedText}
        onChangeText={(avoidedText) => onChange({ avoidedText })}
      />
      {/* In a wider row, the last of the six chips would wrap alone. */}
      <View className="max-w-[280px]">
        <OptionalChoice
          label={t('element')}
          options={ELEMENTS.map((value) => ({ value, label: t(`vocabulary:element.${value}`) }))}
          value={criteria.element}
          onChange={(element) => onChange({ element })}
        />
      </View>
      <OptionalChoice
        label={t('length')}
        options={GIVEN_NAME_LENGTHS.map((value) => ({
          value,
          label: t('lengthOption', { characterCount: surname.hanzi.length + value }),
        }))}
        value={criteria.givenNameLength}
        onChange={(givenNameLength) => onChange({ givenNameLength })}
      />
    </Card>
  );
}
