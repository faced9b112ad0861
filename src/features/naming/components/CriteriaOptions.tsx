import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ELEMENTS } from '@/catalog/vocabulary';
import { Card } from '@/design-system/components/Card';

import { CharacterField } from './CharacterField';
import type { CriteriaProps } from './criteriaProps';
import { OptionalChoice } from './OptionalChoice';
import {
  extractHanCharacters,
  validateAvoidedText,
  validateGenerationText,
} from '../domain/criteria';

const GIVEN_NAME_LENGTHS = [1, 2] as const;

export function CriteriaOptions({ surname, criteria, onChange }: CriteriaProps): ReactElement {
  const { t } = useTranslation(['naming', 'vocabulary']);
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
      <OptionalChoice
        label={t('element')}
        options={ELEMENTS.map((value) => ({ value, label: t(`vocabulary:element.${value}`) }))}
        value={criteria.element}
        onChange={(element) => onChange({ element })}
      />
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
